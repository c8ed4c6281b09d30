export const hud = {
  label: 'Head-up display: {{speed}}',
  overLimitLabel: 'Head-up display: {{speed}}, over the limit',
  hint: 'Tap to flip · Hold to exit',
  flip: 'Flip the display',
  exit: 'Exit',
  noSpeed: { none: 'No GPS', weak: 'Weak GPS' },
} as const;
