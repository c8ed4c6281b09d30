import { KMH_PER_MPS } from '../../../constants/units';
import type { Trip, TripPoint } from '../../../database/entities';
import type { ServiceContext } from '../../serviceContext';
import type { CompleteStep } from '../operation';
import type { FileWriter } from '../outputFile';
import { forEachPointPage } from '../pointPages';

import { ENGINE_FIELDS, WAYMETER_NAMESPACE } from './gpxExtensions';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
/** GPX 1.1 has no speed element; other apps read the one in Garmin's extension. */
const GARMIN_NAMESPACE = 'http://www.garmin.com/xmlschemas/TrackPointExtension/v2';

/** About 1 cm. */
const COORDINATE_FRACTION_DIGITS = 7;
const VALUE_FRACTION_DIGITS = 3;

/** XML 1.0 cannot represent these, not even as character references. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeXmlText(text: string): string {
  return text.replace(NON_XML_CHARACTERS, '').replace(/[&<>\r]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatTextElement(name: string, text: string | null): string {
  return text ? `<${name}>${escapeXmlText(text)}</${name}>` : '';
}

function formatNumberElement(name: string, value: number | null): string {
  return value === null ? '' : `<${name}>${Number(value.toFixed(VALUE_FRACTION_DIGITS))}</${name}>`;
}

/** The schema's range includes -180 and excludes 180. */
function formatLongitude(lon: number): string {
  const text = lon.toFixed(COORDINATE_FRACTION_DIGITS);
  return Number(text) === 180 ? `-${text}` : text;
}

function formatPoint(point: TripPoint): string {
  return [
    `<trkpt lat="${point.lat.toFixed(COORDINATE_FRACTION_DIGITS)}" lon="${formatLongitude(point.lon)}">`,
    formatNumberElement('ele', point.altM),
    `<time>${new Date(point.timeMs).toISOString()}</time>`,
    '<extensions><gpxtpx:TrackPointExtension>',
    formatNumberElement('gpxtpx:speed', point.speedKmh / KMH_PER_MPS),
    '</gpxtpx:TrackPointExtension>',
    formatNumberElement('wm:accuracyM', point.accuracyM),
    ...ENGINE_FIELDS.map((field) => formatNumberElement(`wm:${field}`, point[field])),
    '</extensions></trkpt>\n',
  ].join('');
}

function formatHeader(trip: Trip): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>\n',
    `<gpx version="1.1" creator="Waymeter" xmlns="${GPX_NAMESPACE}"`,
    ` xmlns:gpxtpx="${GARMIN_NAMESPACE}" xmlns:wm="${WAYMETER_NAMESPACE}">\n`,
    `<metadata><time>${new Date(trip.startedAtMs).toISOString()}</time></metadata>\n<trk>`,
    formatTextElement('name', trip.title),
    formatTextElement('desc', trip.note),
    '<extensions>',
    formatTextElement('wm:purpose', trip.purpose),
    formatNumberElement('wm:utcOffsetMinutes', trip.utcOffsetMinutes),
    '</extensions>\n<trkseg>\n',
  ].join('');
}

export async function writeTripGpx(
  { database }: ServiceContext,
  trip: Trip,
  writer: FileWriter,
  completeStep: CompleteStep,
): Promise<void> {
  let segmentIndex: number | null = null;
  writer.writeText(formatHeader(trip));
  await forEachPointPage(database, trip, (points, fraction) => {
    let text = '';
    for (const point of points) {
      if (segmentIndex !== null && point.segmentIndex !== segmentIndex) text += '</trkseg>\n<trkseg>\n';
      segmentIndex = point.segmentIndex;
      text += formatPoint(point);
    }
    writer.writeText(text);
    return completeStep(fraction);
  });
  writer.writeText('</trkseg>\n</trk>\n</gpx>\n');
}
