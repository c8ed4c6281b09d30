import { writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'assets/sounds';
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const PEAK_SAMPLE = 31_000;

/** A Bluetooth speaker that was idle drops the start of a sound. */
const LEAD_IN_S = 0.2;
const TONE_DURATION_S = 0.14;
const FADE_DURATION_S = 0.008;
const PAUSE_S = 0.12;
const REPEAT_COUNT = 3;
/** E6 and A6: above most road noise, and in the range where small speakers are loudest. */
const TONE_FREQUENCIES_HZ = [1318.5, 1760];
const SECOND_HARMONIC_GAIN = 0.3;

function createSilence(durationS: number): number[] {
  return new Array<number>(Math.round(durationS * SAMPLE_RATE_HZ)).fill(0);
}

function createTone(frequencyHz: number): number[] {
  return createSilence(TONE_DURATION_S).map((_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, timeS / FADE_DURATION_S, (TONE_DURATION_S - timeS) / FADE_DURATION_S);
    const phase = 2 * Math.PI * frequencyHz * timeS;
    return envelope * (Math.sin(phase) + SECOND_HARMONIC_GAIN * Math.sin(2 * phase));
  });
}

/** Encodes `samples` as 16-bit mono PCM, normalized to `PEAK_SAMPLE`. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 1);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round((sample / peak) * PEAK_SAMPLE), WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return wav;
}

const chime = [...TONE_FREQUENCIES_HZ.flatMap(createTone), ...createSilence(PAUSE_S)];
const alert = [...createSilence(LEAD_IN_S), ...Array.from({ length: REPEAT_COUNT }, () => chime).flat()];
writeFileSync(`${OUTPUT_DIRECTORY}/speed_alert.wav`, encodeWav(alert));
writeFileSync(`${OUTPUT_DIRECTORY}/silence.wav`, encodeWav(createSilence(LEAD_IN_S)));
