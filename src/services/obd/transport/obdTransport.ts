import { createEmitter, type Unsubscribe } from '../../../utils/emitter';

import { createLineSplitter } from './lineSplitter';

/** One connection to an adapter. It is opened at most once; a reconnection uses a new transport. */
export interface ObdTransport {
  /** May never settle: the caller applies the timeout, and calls `close` in every case. */
  open: () => Promise<void>;
  /** Sends `line` and its terminator. */
  write: (line: string) => Promise<void>;
  /** Receives each non-empty line without its terminator, and `PROMPT` as a line of its own. */
  onLine: (listener: (line: string) => void) => Unsubscribe;
  /** Reports that the adapter or the system closed the link. */
  onClose: (listener: () => void) => Unsubscribe;
  /** Also cancels a pending `open`. */
  close: () => Promise<void>;
}

export interface LinkListener {
  /** `chunk` has one character per received byte. */
  onChunk: (chunk: string) => void;
  onClose: () => void;
}

/** The raw byte stream that a Bluetooth or TCP library provides. */
export interface SerialLink extends Pick<ObdTransport, 'close'> {
  open: (listener: LinkListener) => Promise<void>;
  write: (text: string) => Promise<void>;
}

/** A line feed after the carriage return would interrupt the command that the adapter has just started. */
const COMMAND_TERMINATOR = '\r';

export function createTransport(link: SerialLink): ObdTransport {
  const lines = createEmitter<string>();
  const closures = createEmitter<void>();
  const splitChunk = createLineSplitter();
  return {
    open: () => link.open({ onChunk: (chunk) => splitChunk(chunk).forEach(lines.emit), onClose: closures.emit }),
    write: (line) => link.write(line + COMMAND_TERMINATOR),
    onLine: lines.subscribe,
    onClose: closures.subscribe,
    close: link.close,
  };
}
