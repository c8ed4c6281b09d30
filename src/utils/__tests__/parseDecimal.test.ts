import { parseDecimal } from '../parseDecimal';

it.each([
  ['1.6', 'en-US', 1.6],
  ['1,6', 'en-US', 1.6],
  ['1.6', 'de-DE', 1.6],
  [' 1,6 ', 'de-DE', 1.6],
  [',5', 'de-DE', 0.5],
  ['0,125', 'en-US', 0.125],
  ['48 213,6', 'fr-FR', 48213.6],
  ['48’213.6', 'de-CH', 48213.6],
  ['48,213.6', 'de-DE', 48213.6],
  ['48.213,6', 'en-US', 48213.6],
  ['1,234,567', 'de-DE', 1234567],
])('reads %j in %s as %d', (text, languageTag, expected) => {
  expect(parseDecimal(text, languageTag)).toBe(expected);
});

it.each([
  ['48,213', 'en-US', 48213],
  ['48,213', 'de-DE', 48.213],
  ['48.213', 'en-US', 48.213],
  ['48.213', 'de-DE', 48213],
])('reads the ambiguous %j as %s writes it', (text, languageTag, expected) => {
  expect(parseDecimal(text, languageTag)).toBe(expected);
});

it.each(['', ' ', 'abc', '-5', '1e3', '1.2.3', '1,2,3', '0x10', '.'])('returns null for %j', (text) => {
  expect(parseDecimal(text, 'en-US')).toBeNull();
});
