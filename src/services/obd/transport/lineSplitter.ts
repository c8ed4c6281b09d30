export const PROMPT = '>';

/** Several times the longest valid line. Characters beyond it are dropped, so that noise cannot grow the buffer. */
export const MAX_LINE_LENGTH = 256;

/** The ELM327 can insert NUL anywhere in its output; the datasheet says to ignore it. */
const NUL = '\0';

/** The adapter leaves these lines unterminated for seconds while it works, so each is also reported as it begins. */
export const PROGRESS_MARKERS = ['SEARCHING', 'BUS INIT'];

/** Returns a function that takes raw chunks and returns the lines and prompts that each chunk completes. */
export function createLineSplitter(): (chunk: string) => string[] {
  let pendingText = '';

  return (chunk) => {
    const lines: string[] = [];
    for (const character of chunk) {
      if (character === '\r' || character === '\n' || character === PROMPT) {
        const line = pendingText.trim();
        pendingText = '';
        if (line) lines.push(line);
        if (character === PROMPT) lines.push(PROMPT);
      } else if (character !== NUL && pendingText.length < MAX_LINE_LENGTH) {
        pendingText += character;
        if (PROGRESS_MARKERS.includes(pendingText)) lines.push(pendingText);
      }
    }
    return lines;
  };
}
