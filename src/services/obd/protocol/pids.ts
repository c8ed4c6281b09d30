interface PidDefinition {
  /** Two hexadecimal digits, as sent after mode 01. */
  pid: string;
  byteCount: number;
  /** `a` and `b` are the first two data bytes, named as in SAE J1979. */
  decode: (a: number, b: number) => number;
  /** True when all bits set is no possible measurement: ECUs send it for a sensor that has no value. */
  isFullScaleInvalid: boolean;
}

const TEMPERATURE = { byteCount: 1, decode: (a: number): number => a - 40, isFullScaleInvalid: true };
const PERCENTAGE = { byteCount: 1, decode: (a: number): number => (a * 100) / 255, isFullScaleInvalid: false };
const BYTE = { byteCount: 1, decode: (a: number): number => a, isFullScaleInvalid: false };

function defineWord(divisor: number): Omit<PidDefinition, 'pid'> {
  return { byteCount: 2, decode: (a, b) => (256 * a + b) / divisor, isFullScaleInvalid: true };
}

export const PIDS = {
  /** Bit 3 of the monitor status: 1 for a compression-ignition (diesel) engine. */
  compressionIgnition: { pid: '01', byteCount: 4, decode: (_a, b) => (b >> 3) & 1, isFullScaleInvalid: true },
  loadPct: { pid: '04', ...PERCENTAGE },
  coolantC: { pid: '05', ...TEMPERATURE },
  manifoldPressureKpa: { pid: '0B', ...BYTE },
  rpm: { pid: '0C', ...defineWord(4) },
  /** Never polled: some ECUs report 255 with the engine off, and every figure of the app uses the GPS speed. */
  speedKmh: { pid: '0D', ...BYTE },
  intakeAirC: { pid: '0F', ...TEMPERATURE },
  massAirFlowGps: { pid: '10', ...defineWord(100) },
  fuelLevelPct: { pid: '2F', ...PERCENTAGE },
  fuelType: { pid: '51', ...BYTE },
  oilC: { pid: '5C', ...TEMPERATURE },
  fuelRateLph: { pid: '5E', ...defineWord(20) },
} satisfies Record<string, PidDefinition>;

export type PidName = keyof typeof PIDS;
export type PidValues = Partial<Record<PidName, number>>;

export const PID_NAMES = Object.keys(PIDS) as PidName[];

/** Each of these PIDs returns a bitmap of the 32 PIDs after it. The last covers the highest PID of `PIDS`. */
export const BITMAP_PIDS = ['00', '20', '40'] as const;

export const CURRENT_DATA_MODE = '01';

export function createPidCommand(pids: string[]): string {
  return CURRENT_DATA_MODE + pids.join('');
}

export function formatHexByte(byte: number): string {
  return byte.toString(16).toUpperCase().padStart(2, '0');
}

/** `hex` has an even number of hexadecimal digits. */
export function parseHexBytes(hex: string): number[] {
  return (hex.match(/../g) ?? []).map((pair) => parseInt(pair, 16));
}
