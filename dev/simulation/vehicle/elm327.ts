import { formatHexByte } from '../../../src/services/obd/protocol/pids';

const PIDS_PER_BITMAP = 32;
const SINGLE_FRAME_BYTE_COUNT = 7;
const FIRST_FRAME_BYTE_COUNT = 6;

/** Data bytes in hexadecimal by PID, such as `{ '0C': '1AF8' }`. Null lists the PID in the bitmap, without a value. */
export type PidData = Record<string, string | null>;

export interface Elm327Options {
  /** Returns null while the ignition is off. */
  getPidData: () => PidData | null;
  /** What a request for several PIDs gets. Clones reject it, or pass on only its first PID. */
  multiPid?: 'supported' | 'rejected' | 'firstOnly';
}

function splitBytes(hex: string): string[] {
  return hex.match(/../g) ?? [];
}

/** Returns undefined when the bitmap before `basePid` has no continuation bit. */
function encodeBitmap(pidData: PidData, basePid: number): string | undefined {
  const pids = Object.keys(pidData).map((pid) => parseInt(pid, 16));
  if (basePid > 0 && !pids.some((pid) => pid > basePid)) return undefined;
  const bits = Array.from({ length: PIDS_PER_BITMAP }, (_, bitIndex) => {
    const pid = basePid + bitIndex + 1;
    return Number(bitIndex === PIDS_PER_BITMAP - 1 ? pids.some((other) => other > pid) : pids.includes(pid));
  });
  return (bits.join('').match(/.{8}/g) ?? []).map((byte) => formatHexByte(parseInt(byte, 2))).join('');
}

/** Formats a CAN message as the ELM327 does without headers. */
function formatFrames(bytes: string[], separator: string): string[] {
  if (bytes.length <= SINGLE_FRAME_BYTE_COUNT) return [bytes.join(separator)];
  const frames = [bytes.slice(0, FIRST_FRAME_BYTE_COUNT)];
  for (let offset = FIRST_FRAME_BYTE_COUNT; offset < bytes.length; offset += SINGLE_FRAME_BYTE_COUNT) {
    frames.push(Array.from({ length: SINGLE_FRAME_BYTE_COUNT }, (_, byteIndex) => bytes[offset + byteIndex] ?? '00'));
  }
  return [`0${formatHexByte(bytes.length)}`, ...frames.map((frame, index) => [`${index}:`, ...frame].join(separator))];
}

/** Returns a function that answers one command as an ELM327 on a CAN vehicle does, up to and including the prompt. */
export function createElm327({ getPidData, multiPid = 'supported' }: Elm327Options): (command: string) => string {
  const defaultSettings = { hasEcho: true, hasSpaces: true, hasProtocol: false };
  let settings = { ...defaultSettings };

  function answerAtCommand(command: string): string[] {
    if (command === 'ATZ') {
      settings = { ...defaultSettings };
      return ['', 'ELM327 v1.5'];
    }
    if (command === 'ATDPN') return [settings.hasProtocol ? 'A6' : 'A0'];
    if (command === 'ATE0') settings.hasEcho = false;
    if (command === 'ATS0') settings.hasSpaces = false;
    return ['ATE0', 'ATL0', 'ATS0', 'ATSP0'].includes(command) ? ['OK'] : ['?'];
  }

  function answerPidRequest(pids: string[]): string[] {
    if (pids.length > 1 && multiPid === 'rejected') return ['?'];
    const pidData = getPidData();
    if (!pidData) return settings.hasProtocol ? ['NO DATA'] : ['SEARCHING...', 'UNABLE TO CONNECT'];
    const searchLines = settings.hasProtocol ? [] : ['SEARCHING...'];
    settings.hasProtocol = true;
    const payload = (multiPid === 'firstOnly' ? pids.slice(0, 1) : pids).flatMap((pid) => {
      const pidNumber = parseInt(pid, 16);
      const data = pidNumber % PIDS_PER_BITMAP === 0 ? encodeBitmap(pidData, pidNumber) : pidData[pid];
      return data ? [pid, ...splitBytes(data)] : [];
    });
    const dataLines =
      payload.length > 0 ? formatFrames(['41', ...payload], settings.hasSpaces ? ' ' : '') : ['NO DATA'];
    return [...searchLines, ...dataLines];
  }

  return (command) => {
    const echoLines = settings.hasEcho ? [command] : [];
    const lines = command.startsWith('01') ? answerPidRequest(splitBytes(command.slice(2))) : answerAtCommand(command);
    return `${[...echoLines, ...lines].join('\r')}\r\r>`;
  };
}
