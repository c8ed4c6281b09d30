import type { CancelTimer, TimeSource } from '../../../src/services/clock/clock';
import type { LinkListener, SerialLink } from '../../../src/services/obd/transport/obdTransport';

/** Text that arrives `delayMs` after the command was written. */
export interface TimedChunk {
  text: string;
  delayMs: number;
}

export interface MemoryLink extends SerialLink {
  isOpen: () => boolean;
  /** Delivers text that no command requested. */
  deliverChunk: (text: string) => void;
  /** Closes the link from the adapter's side. */
  dropLink: () => void;
}

/** A link without a socket. `answerCommand` receives each command without its terminator. */
export function createMemoryLink(timeSource: TimeSource, answerCommand: (command: string) => TimedChunk[]): MemoryLink {
  const pendingChunks = new Set<CancelTimer>();
  let listener: LinkListener | null = null;

  function closeLink(): void {
    listener = null;
    pendingChunks.forEach((cancelChunk) => cancelChunk());
  }

  function scheduleChunk({ text, delayMs }: TimedChunk): void {
    const cancelChunk = timeSource.setTimer(() => {
      pendingChunks.delete(cancelChunk);
      listener?.onChunk(text);
    }, delayMs);
    pendingChunks.add(cancelChunk);
  }

  return {
    async open(linkListener) {
      listener = linkListener;
    },
    async write(text) {
      if (!listener) throw new Error(`Cannot write text=${JSON.stringify(text)}: the link is closed.`);
      answerCommand(text.trim()).forEach(scheduleChunk);
    },
    close: async () => closeLink(),
    isOpen: () => listener !== null,
    deliverChunk: (text) => listener?.onChunk(text),
    dropLink() {
      const previousListener = listener;
      closeLink();
      previousListener?.onClose();
    },
  };
}
