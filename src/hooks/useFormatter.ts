import { createContext, useContext } from 'react';

import type { Formatter } from '../utils/formatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** The formatter follows the unit settings. */
export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) throw new Error('useFormatter() was called outside FormatterContext.');
  return formatter;
}
