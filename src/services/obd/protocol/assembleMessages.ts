import { parseHexBytes } from './pids';

const LENGTH_LINE = /^[0-9A-F]{3}$/;
const NUMBERED_FRAME = /^([0-9A-F]):((?:[0-9A-F]{2})+)$/;
const SINGLE_FRAME = /^(?:[0-9A-F]{2})+$/;
const POSITIVE_RESPONSE_PREFIX = '41';

const FIRST_FRAME_BYTE_COUNT = 6;
const CONSECUTIVE_FRAME_BYTE_COUNT = 7;

interface PartialMessage {
  declaredByteCount: number;
  frameCount: number;
  bytes: number[];
}

/** Returns false when the frame is out of sequence or has the wrong size, which would shift every later byte. */
function appendFrame(message: PartialMessage, frameIndex: number, frameBytes: number[]): boolean {
  const capacity = frameIndex === 0 ? FIRST_FRAME_BYTE_COUNT : CONSECUTIVE_FRAME_BYTE_COUNT;
  const requiredByteCount = Math.min(capacity, message.declaredByteCount - message.bytes.length);
  if (frameIndex !== message.frameCount || frameBytes.length < requiredByteCount || frameBytes.length > capacity) {
    return false;
  }
  message.frameCount += 1;
  message.bytes.push(...frameBytes.slice(0, requiredByteCount));
  return true;
}

/**
 * Returns the bytes of each ECU's message in `lines`, which are upper case and have no spaces; text lines are skipped.
 * Returns null when a multi-frame message is incomplete or overlaps another: without headers, frames have no sender.
 */
export function assembleMessages(lines: string[]): number[][] | null {
  const messages: number[][] = [];
  let partialMessage: PartialMessage | null = null;

  for (const line of lines) {
    const [, frameIndex, frameHex] = NUMBERED_FRAME.exec(line) ?? [];
    if (LENGTH_LINE.test(line)) {
      if (partialMessage) return null;
      partialMessage = { declaredByteCount: parseInt(line, 16), frameCount: 0, bytes: [] };
      messages.push(partialMessage.bytes);
    } else if (frameIndex && frameHex) {
      if (!partialMessage || !appendFrame(partialMessage, parseInt(frameIndex, 16), parseHexBytes(frameHex)))
        return null;
      if (partialMessage.bytes.length === partialMessage.declaredByteCount) partialMessage = null;
    } else if (SINGLE_FRAME.test(line)) {
      messages.push(parseHexBytes(line));
    } else if (line.startsWith(POSITIVE_RESPONSE_PREFIX)) {
      // Skipping a corrupt line would let another ECU's smaller bitmap pass as the whole reply.
      return null;
    }
  }
  return partialMessage ? null : messages;
}
