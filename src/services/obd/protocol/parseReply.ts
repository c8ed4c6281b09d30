import { assembleMessages } from './assembleMessages';
import { decodeBitmap, decodeValues } from './decodePayload';
import { CURRENT_DATA_MODE, formatHexByte, parseHexBytes, type PidValues } from './pids';

export const RESET_COMMAND = 'ATZ';
export const DESCRIBE_PROTOCOL_COMMAND = 'ATDPN';

export type Reply =
  | { outcome: 'values'; values: PidValues }
  | { outcome: 'supportedPids'; pids: string[] }
  | { outcome: 'negativeResponse'; code: string }
  | { outcome: 'banner'; version: string | null }
  | { outcome: 'protocol'; protocolNumber: number }
  | { outcome: StatusOutcome | 'ok' | 'adapterReset' | 'malformed' }
  /** It answers another command, or is a bare prompt: the reply to `command` is still to come. */
  | { outcome: 'unrelated' };

type StatusOutcome = 'adapterError' | 'stopped' | 'noVehicle' | 'noData' | 'commandRejected';
type StatusPatterns = [RegExp, StatusOutcome][];

// All patterns match lines in upper case and without spaces.
const BANNER = /ELM327(?:V(\d+\.\d+))?/;
/** After ERR94, a fatal CAN error, the adapter has also restored its default settings. */
const UNREQUESTED_RESET = /LVRESET|ERR94/;
const PROGRESS_PREFIX = /^(SEARCHING\.*|BUSINIT:?\.*(OK|$))/;
const PROTOCOL_NUMBER = /^A?([0-9A-C])$/;
const ECU_MESSAGE = /^(41|7F|[0-9A-F]:)/;

/** These invalidate any data in the same reply. */
const INTERRUPTIONS: StatusPatterns = [
  [/DATAERROR|RXERROR|BUFFERFULL|BUSBUSY|^ERR\d\d/, 'adapterError'],
  [/STOPPED/, 'stopped'],
];

const REFUSALS: StatusPatterns = [
  [/UNABLETOCONNECT|NOTCONNECTED|BUSINIT.*ERROR|CANERROR|BUSERROR|FBERROR/, 'noVehicle'],
  [/NODATA/, 'noData'],
  [/^\?$/, 'commandRejected'],
];

const POSITIVE_RESPONSE = 0x41;
const NEGATIVE_RESPONSE = 0x7f;
const BITMAP_PID_INTERVAL = 0x20;

export function normalizeLine(line: string): string {
  return line.replace(/\s/g, '').toUpperCase();
}

/** True when `line`, outside the reply to an AT command, shows that the adapter has lost its settings. */
export function isResetLine(line: string): boolean {
  return UNREQUESTED_RESET.test(line) || BANNER.test(line);
}

function findStatus(lines: string[], patterns: StatusPatterns): Reply | undefined {
  const match = patterns.find(([pattern]) => lines.some((line) => pattern.test(line)));
  return match && { outcome: match[1] };
}

function parseResetReply(lines: string[]): Reply {
  const banner = BANNER.exec(lines.join('\r'));
  if (banner) return { outcome: 'banner', version: banner[1] ?? null };
  const status = findStatus(lines, [...INTERRUPTIONS, ...REFUSALS]);
  if (status)
    return status.outcome === 'stopped' || status.outcome === 'commandRejected' ? status : { outcome: 'unrelated' };
  // Some clones print their own product name, or only OK.
  return lines.some((line) => ECU_MESSAGE.test(line)) ? { outcome: 'unrelated' } : { outcome: 'banner', version: null };
}

function parseAtReply(command: string, lines: string[]): Reply {
  if (lines.some((line) => UNREQUESTED_RESET.test(line))) return { outcome: 'adapterReset' };
  if (lines.some((line) => line.endsWith('OK'))) return { outcome: 'ok' };
  if (lines.includes('?')) return { outcome: 'commandRejected' };
  const protocolDigit = command === DESCRIBE_PROTOCOL_COMMAND && PROTOCOL_NUMBER.exec(lines.at(-1) ?? '')?.[1];
  return protocolDigit
    ? { outcome: 'protocol', protocolNumber: parseInt(protocolDigit, 16) }
    : { outcome: 'unrelated' };
}

function mergeBitmaps(payloads: number[][]): Reply {
  const bitmaps = payloads.map(decodeBitmap);
  if (!bitmaps.every((bitmap) => bitmap !== null)) return { outcome: 'malformed' };
  return { outcome: 'supportedPids', pids: [...new Set(bitmaps.flat())].sort() };
}

function mergeValues(payloads: number[][], requestedPids: number[]): Reply {
  let values: PidValues = {};
  for (const payload of payloads) {
    const decoded = decodeValues(payload);
    if (!decoded) return { outcome: 'malformed' };
    if (decoded.pids.some((pid) => !requestedPids.includes(pid))) return { outcome: 'unrelated' };
    // The first ECU to report a PID takes precedence.
    values = { ...decoded.values, ...values };
  }
  return Object.keys(values).length > 0 ? { outcome: 'values', values } : { outcome: 'noData' };
}

function parsePidReply(requestedPids: number[], lines: string[]): Reply {
  if (lines.some(isResetLine)) return { outcome: 'adapterReset' };
  const interruption = findStatus(lines, INTERRUPTIONS);
  if (interruption) return interruption;
  const messages = assembleMessages(lines);
  if (!messages) return { outcome: 'malformed' };

  const payloads = messages.filter(([type]) => type === POSITIVE_RESPONSE).map((message) => message.slice(1));
  const matchingPayloads = payloads.filter(([pid]) => pid !== undefined && requestedPids.includes(pid));
  if (matchingPayloads.length > 0) {
    const isBitmapRequest = requestedPids.every((pid) => pid % BITMAP_PID_INTERVAL === 0);
    return isBitmapRequest ? mergeBitmaps(matchingPayloads) : mergeValues(matchingPayloads, requestedPids);
  }

  const refusal = findStatus(lines, REFUSALS);
  if (refusal) return refusal;
  const negativeCode = messages.filter(([type]) => type === NEGATIVE_RESPONSE).at(-1)?.[2];
  if (negativeCode !== undefined) return { outcome: 'negativeResponse', code: formatHexByte(negativeCode) };
  const answersOtherCommand = payloads.some((payload) => payload.length > 0) || lines.includes('OK');
  return { outcome: answersOtherCommand ? 'unrelated' : 'malformed' };
}

/** Interprets the lines before one prompt as the reply to `command`, an AT command or a mode 01 request. */
export function parseReply(command: string, rawLines: string[]): Reply {
  const lines = rawLines
    .map((line) => normalizeLine(line).replace(PROGRESS_PREFIX, ''))
    .filter((line) => line !== '' && line !== command);
  if (lines.length === 0) return { outcome: 'unrelated' };
  if (command === RESET_COMMAND) return parseResetReply(lines);
  if (!command.startsWith(CURRENT_DATA_MODE)) return parseAtReply(command, lines);
  return parsePidReply(parseHexBytes(command.slice(CURRENT_DATA_MODE.length)), lines);
}
