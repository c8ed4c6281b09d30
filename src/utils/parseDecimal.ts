import { usesDecimalComma } from './locale';

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_NUMBER = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

/**
 * Parses a non-negative number as people type it, or returns null. Spaces and apostrophes are ignored, and either
 * "." or "," is a decimal separator. Text that could be read both ways ("48,213") is read as the locale writes it.
 */
export function parseDecimal(text: string, languageTag: string): number | null {
  const compactText = text.replace(/[\s'’]/g, '');
  const isDecimalComma = usesDecimalComma(languageTag);
  const isPlain = PLAIN_NUMBER.test(compactText);
  if (COMMA_GROUPED_NUMBER.test(compactText) && !(isPlain && isDecimalComma)) {
    return Number(compactText.replace(/,/g, ''));
  }
  if (POINT_GROUPED_NUMBER.test(compactText) && !(isPlain && !isDecimalComma)) {
    return Number(compactText.replace(/\./g, '').replace(',', '.'));
  }
  return isPlain ? Number(compactText.replace(',', '.')) : null;
}
