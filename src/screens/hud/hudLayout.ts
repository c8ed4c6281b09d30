// Proportions of the number font, as fractions of its size.
const DIGIT_WIDTH = 0.52;
const SEPARATOR_WIDTH = 0.25;
export const DIGIT_HEIGHT = 0.7;
export const ASCENT = 1;
export const LINE_HEIGHT = 1.2;

/** The unit's line below the digits, and its column beside them, as fractions of the digits' font size. */
export const CAPTION_HEIGHT = 0.22;
export const CAPTION_WIDTH = 0.32;

export interface HudLayout {
  fontSize: number;
  isCaptionBeside: boolean;
}

/** Returns the width of `text` in multiples of the font size. Two digits are the minimum, so that 9 and 10 match. */
export function measureSpeedText(text: string): number {
  const separatorCount = text.length - text.replace(/[.,٫]/g, '').length;
  return Math.max(2, text.length - separatorCount) * DIGIT_WIDTH + separatorCount * SEPARATOR_WIDTH;
}

/** Returns the arrangement that gives the larger digits in `area`, for a `textWidth` from `measureSpeedText`. */
export function computeHudLayout(area: { width: number; height: number }, textWidth: number): HudLayout {
  const sizeBeside = Math.min(area.width / (textWidth + CAPTION_WIDTH), area.height / DIGIT_HEIGHT);
  const sizeBelow = Math.min(area.width / textWidth, area.height / (DIGIT_HEIGHT + CAPTION_HEIGHT));
  return { fontSize: Math.floor(Math.max(sizeBeside, sizeBelow)), isCaptionBeside: sizeBeside > sizeBelow };
}
