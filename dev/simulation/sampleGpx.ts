import type { MemoryFile } from '../standins/memoryFiles';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

export interface SegmentOptions {
  pointCount: number;
  startTime?: string;
  /** The first point's distance north of the origin. */
  startOffsetM?: number;
  intervalS?: number;
  speedMps?: number;
}

/** Builds a segment that heads north at a constant speed, with positions and times only, one point per line. */
export function createGpxSegment(options: SegmentOptions): string {
  const { pointCount, startTime = '2026-05-31T08:00:00Z', startOffsetM = 0, intervalS = 1, speedMps = 20 } = options;
  const points = Array.from({ length: pointCount }, (_, pointIndex) => {
    const elapsedS = pointIndex * intervalS;
    const lat = 48 + (startOffsetM + elapsedS * speedMps) / METERS_PER_DEGREE_OF_LATITUDE;
    const time = new Date(Date.parse(startTime) + elapsedS * 1000).toISOString();
    return `<trkpt lat="${lat.toFixed(7)}" lon="11.5"><ele>520.5</ele><time>${time}</time></trkpt>\n`;
  });
  return `<trkseg>\n${points.join('')}</trkseg>`;
}

export function createGpxTrack(options: SegmentOptions): string {
  return `<trk>${createGpxSegment(options)}</trk>`;
}

export function createGpxDocument(content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Sample" xmlns="http://www.topografix.com/GPX/1/1">${content}</gpx>\n`;
}

export function createTextFile(name: string, text: string): MemoryFile {
  return { name, bytes: new TextEncoder().encode(text) };
}
