export const limiter = {
  title: 'Speed limiter',
  enable: 'Warn me over the limit',
  limit: {
    label: 'Speed limit in {{unit}}',
    decrease: 'Lower the limit',
    increase: 'Raise the limit',
    presets: 'Common limits',
    hint: 'Tap the sign to type a limit',
    invalid: 'Enter a limit from {{min}} to {{max}} {{unit}}.',
    notWhole: 'Enter a whole number of {{unit}}.',
    tooPrecise: 'Use at most one decimal place.',
  },
  alert: 'Alert',
  alertTypes: {
    sound: { title: 'Sound', subtitle: 'Plays over music, even on silent' },
    vibration: { title: 'Vibration', subtitle: 'Three pulses' },
    flash: { title: 'Screen flash', subtitle: 'A notification when the app is hidden' },
  },
  testAlert: 'Test alert',
  testFailed: 'The alert couldn’t play. A call or another app may be using the sound.',
  flash: 'Over the limit',
  needsBackgroundLocation: {
    title: 'No alerts while the app is hidden',
    message: 'To be warned with the screen off or in another app, allow location in the background.',
    action: 'Allow in background',
  },
  needsNotifications: {
    title: 'Alerts may not reach you in other apps',
    message: 'While Waymeter is hidden, the alert can arrive as a notification.',
    action: 'Allow notifications',
  },
} as const;
