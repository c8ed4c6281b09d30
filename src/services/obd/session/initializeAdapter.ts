import { RESET_COMMAND } from '../protocol/parseReply';

import type { CommandChannel } from './commandChannel';
import { ObdError } from './obdError';

const RESET_TIMEOUT_MS = 5000;
const MAX_RESET_ATTEMPT_COUNT = 3;

/** Echo off, line feeds off, spaces off, automatic protocol. */
const SETUP_COMMANDS = ['ATE0', 'ATL0', 'ATS0', 'ATSP0'];

/** A busy or sleeping adapter consumes the first character, and then answers "STOPPED", "?" or nothing. */
async function resetAdapter(channel: CommandChannel): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_RESET_ATTEMPT_COUNT; attemptIndex++) {
    const { outcome } = await channel.request(RESET_COMMAND, RESET_TIMEOUT_MS);
    if (outcome === 'banner') return;
    if (outcome === 'timeout' && attemptIndex > 0) break;
  }
  throw new ObdError('noResponse', `The adapter sent no banner after command=${RESET_COMMAND}.`);
}

export async function initializeAdapter(channel: CommandChannel): Promise<void> {
  await resetAdapter(channel);
  for (const command of SETUP_COMMANDS) {
    // A rejected setting is harmless, because the parser accepts echo, line feeds and spaces.
    // The channel ends this loop at the third timeout.
    let result = await channel.request(command);
    while (result.outcome === 'timeout') result = await channel.request(command);
  }
}
