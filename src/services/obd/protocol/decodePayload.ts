import { formatHexByte, PID_NAMES, PIDS, type PidName, type PidValues } from './pids';

const BITMAP_BYTE_COUNT = 4;
const BITS_PER_BYTE = 8;
const FULL_SCALE_BYTE = 0xff;
const PADDING_BYTES = [0x00, 0x55, 0xaa, 0xcc, 0xff];

const NAMES_BY_PID = new Map<number | undefined, PidName>(
  PID_NAMES.map((name) => [parseInt(PIDS[name].pid, 16), name]),
);

export interface DecodedValues {
  /** Every PID of the payload, also those whose value is not available. */
  pids: number[];
  values: PidValues;
}

/** Clones pass on a CAN frame's padding, which repeats one byte. Any other remainder means that bytes were lost. */
function isPadding(bytes: number[]): boolean {
  return bytes.every((byte) => byte === bytes[0] && PADDING_BYTES.includes(byte));
}

/** `payload` is a sequence of PIDs, each followed by its data. Returns null when it is truncated or corrupt. */
export function decodeValues(payload: number[]): DecodedValues | null {
  const decoded: DecodedValues = { pids: [], values: {} };
  let offset = 0;
  for (let name = NAMES_BY_PID.get(payload[0]); name; name = NAMES_BY_PID.get(payload[offset])) {
    const { byteCount, decode, isFullScaleInvalid } = PIDS[name];
    const [pid = 0, ...data] = payload.slice(offset, offset + 1 + byteCount);
    if (data.length < byteCount || decoded.pids.includes(pid)) return null;
    decoded.pids.push(pid);
    const [a = 0, b = 0] = data;
    if (!isFullScaleInvalid || data.some((byte) => byte !== FULL_SCALE_BYTE)) decoded.values[name] = decode(a, b);
    offset += 1 + byteCount;
  }
  return offset > 0 && isPadding(payload.slice(offset)) ? decoded : null;
}

/** `payload` is a bitmap PID and its data. Returns the PIDs that it lists, or null when it is truncated or corrupt. */
export function decodeBitmap([basePid = 0, ...data]: number[]): string[] | null {
  if (data.length < BITMAP_BYTE_COUNT || !isPadding(data.slice(BITMAP_BYTE_COUNT))) return null;
  const bits = data.slice(0, BITMAP_BYTE_COUNT).flatMap((byte) => [...byte.toString(2).padStart(BITS_PER_BYTE, '0')]);
  return bits.flatMap((bit, bitIndex) => (bit === '1' ? [formatHexByte(basePid + bitIndex + 1)] : []));
}
