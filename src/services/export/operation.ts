export interface OperationOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export class OperationCancelledError extends Error {
  constructor() {
    super('The operation was cancelled through its signal.');
    this.name = 'OperationCancelledError';
  }
}

/** Ends one short step of a long operation: reports `fraction`, lets other work run, and rejects after a cancellation. */
export type CompleteStep = (fraction: number) => Promise<void>;

export function createStepHandler(options: OperationOptions, yieldToEventLoop: () => Promise<void>): CompleteStep {
  return async (fraction) => {
    options.onProgress?.(fraction);
    await yieldToEventLoop();
    if (options.signal?.aborted) throw new OperationCancelledError();
  };
}
