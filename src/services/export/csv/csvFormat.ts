import { unparse } from 'papaparse';

import { usesDecimalComma, type Locale } from '../../../utils/locale';

/** Without it, Excel decodes the file with the system's legacy code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

const ROW_TERMINATOR = '\r\n';

/** Spreadsheets in these regions separate cells with semicolons although their decimal separator is a point. */
const SEMICOLON_REGIONS = ['CH', 'LI'];

/** A spreadsheet evaluates a cell that starts like this, even when the cell is quoted. */
const FORMULA_PREFIX = /^(\s*[=+\-@]|[\t\r])/;

/** Writes CSV in the dialect that spreadsheets expect in the user's locale. */
export interface CsvFormat {
  /** Null gives an empty cell. */
  formatNumber: (value: number | null, fractionDigits: number) => string;
  formatRows: (rows: string[][]) => string;
}

/** Papa Parse's own option is not used: it would also turn negative decimal-comma numbers into text. */
export function escapeFormula(text: string): string {
  return FORMULA_PREFIX.test(text) ? `'${text}` : text;
}

export function createCsvFormat({ languageTag, regionCode }: Locale): CsvFormat {
  const hasDecimalComma = usesDecimalComma(languageTag);
  const delimiter = hasDecimalComma || SEMICOLON_REGIONS.includes(regionCode ?? '') ? ';' : ',';
  return {
    formatNumber(value, fractionDigits) {
      const text = value?.toFixed(fractionDigits) ?? '';
      return hasDecimalComma ? text.replace('.', ',') : text;
    },
    formatRows: (rows) =>
      unparse(rows, {
        delimiter,
        newline: ROW_TERMINATOR,
        // An import dialog may split at other separators too, which would start a new, unescaped cell inside the text.
        quotes: (cell: string) => /[;\t]|,(?!\d+$)/.test(cell),
      }) + ROW_TERMINATOR,
  };
}
