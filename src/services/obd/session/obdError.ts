import type { ObdFailure } from '../../../store/obdStore';

/** Ends the connection. `failure` is the cause that the user is shown. */
export class ObdError extends Error {
  readonly failure: ObdFailure;

  constructor(failure: ObdFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ObdError';
    this.failure = failure;
  }
}

/** The link is intact, but the adapter has lost its settings and must be initialized again. */
export class AdapterResetError extends Error {
  constructor(command: string) {
    super(`The adapter reset itself at command=${command}.`);
    this.name = 'AdapterResetError';
  }
}
