import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { InputFileError } from '../inputFileError';

/** The text of an element's descendants, by their path below it, without namespace prefixes: "extensions/rpm". */
export type GpxFields = Map<string, string>;

export interface GpxPoint {
  lineNumber: number;
  lat: string | undefined;
  lon: string | undefined;
  fields: GpxFields;
}

type GpxEvent =
  | { kind: 'point'; point: GpxPoint }
  | { kind: 'trackEnd'; fields: GpxFields }
  | { kind: 'segmentEnd' | 'route' | 'waypoint' };

export interface GpxParser {
  /** Parses the next bytes of the file, and returns the events that they complete. Throws an `InputFileError`. */
  parseChunk: (bytes: Uint8Array, isLast: boolean) => GpxEvent[];
}

const TRACK_PATH = '/gpx/trk';
const SEGMENT_PATH = `${TRACK_PATH}/trkseg`;
const POINT_PATH = `${SEGMENT_PATH}/trkpt`;

/** Real files nest about 8 deep. The limit bounds the length of a path. */
const MAX_ELEMENT_DEPTH = 32;

/** Namespaces are not resolved: files often omit GPX's own, or use a prefix that they never declare. */
function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

export function createGpxParser(): GpxParser {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = new SaxesParser();
  const openPaths: string[] = [];
  const events: GpxEvent[] = [];
  let hasRoot = false;
  let text = '';
  let trackFields: GpxFields = new Map();
  let point: GpxPoint | null = null;

  function refuseDocument(cause: unknown): never {
    throw new InputFileError(hasRoot ? { kind: 'malformedXml', lineNumber: parser.line } : { kind: 'notGpx' }, cause);
  }

  function openElement({ name, attributes }: SaxesTagPlain): void {
    const path = `${openPaths.at(-1) ?? ''}/${getLocalName(name)}`;
    if (!hasRoot && path !== '/gpx') refuseDocument(`The root element is <${name}>.`);
    if (openPaths.length === MAX_ELEMENT_DEPTH) refuseDocument(`Elements nest more than ${MAX_ELEMENT_DEPTH} deep.`);
    hasRoot = true;
    openPaths.push(path);
    text = '';
    if (path === POINT_PATH) {
      point = { lineNumber: parser.line, lat: attributes.lat, lon: attributes.lon, fields: new Map() };
    }
  }

  function closeElement(): void {
    const path = openPaths.pop() ?? '';
    if (point && path === POINT_PATH) {
      events.push({ kind: 'point', point });
      point = null;
    } else if (point) {
      point.fields.set(path.slice(POINT_PATH.length + 1), text);
    } else if (path === SEGMENT_PATH) {
      events.push({ kind: 'segmentEnd' });
    } else if (path === TRACK_PATH) {
      events.push({ kind: 'trackEnd', fields: trackFields });
      trackFields = new Map();
    } else if (path.startsWith(`${TRACK_PATH}/`)) {
      trackFields.set(path.slice(TRACK_PATH.length + 1), text);
    } else if (path === '/gpx/rte' || path === '/gpx/wpt') {
      events.push({ kind: path === '/gpx/rte' ? 'route' : 'waypoint' });
    }
  }

  function appendText(value: string): void {
    text += value;
  }

  function decodeChunk(bytes: Uint8Array, isLast: boolean): string {
    try {
      return decoder.decode(bytes, { stream: !isLast });
    } catch (error) {
      throw new InputFileError({ kind: 'notUtf8' }, error);
    }
  }

  parser.on('opentag', openElement);
  parser.on('closetag', closeElement);
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('error', refuseDocument);

  return {
    parseChunk(bytes, isLast) {
      const chunkText = decodeChunk(bytes, isLast);
      // XML forbids white space before the declaration, but files generated from templates often have it.
      parser.write(parser.position === 0 ? chunkText.trimStart() : chunkText);
      if (isLast) parser.close();
      return events.splice(0);
    },
  };
}
