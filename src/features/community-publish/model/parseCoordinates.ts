import type {GeoPoint} from '@/shared/lib/geography';
import {normalizeText} from '@/shared/lib/text';

export type ParsedCoordinates =
  | {status: 'parsed'; position: GeoPoint}
  | {status: 'unrecognized' | 'outOfRange'};

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
/** In order of precision: a place's own position, then the center of the view. */
const LINK_PATTERNS = [
  new RegExp(`!3D${DECIMAL}!4D${DECIMAL}`),
  new RegExp(`MLAT=${DECIMAL}&MLON=${DECIMAL}`),
  new RegExp(`[?&](?:Q|QUERY|LL|COORDINATE)=${DECIMAL}(?:,|%2C)${DECIMAL}`),
  new RegExp(`(?:@|GEO:)${DECIMAL},${DECIMAL}`),
  new RegExp(`#MAP=\\d+/${DECIMAL}/${DECIMAL}`),
];

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
/** Captures the sign, degrees, minutes, seconds and hemisphere. */
const ANGLE = `([+-]?)${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?(?: ?([NSEW]))?`;
const ANGLE_PAIR = new RegExp(`^${ANGLE}[ ,;/]+${ANGLE}$`);

function cleanAnglePair(text: string): string {
  return text
    .replace(/[−–—]/g, '-')
    .replace(/[′‘’]/g, "'")
    .replace(/''|[“”]/g, '"')
    .replace(/[()[\]]/g, '')
    .replace(/^LAT[A-Z]*[ :=]*(.+?)(?:LON[A-Z]*|LNG)[ :=]*/, '$1')
    .replace(/^([NS]) ?(.+?)[ ,;]+([EW]) ?(.+)$/, '$2$1 $4$3')
    .trim();
}

function parseAngle([
  sign,
  degrees,
  minutes = '0',
  seconds = '0',
  hemisphere,
]: string[]): number {
  const magnitude = [degrees, minutes, seconds].reduce(
    (sum, part, index) => sum + Number(part.replace(',', '.')) / 60 ** index,
    0,
  );
  return sign === '-' || ['S', 'W'].includes(hemisphere)
    ? -magnitude
    : magnitude;
}

function findPosition(text: string): GeoPoint | undefined {
  const linkMatch = LINK_PATTERNS.map(pattern => pattern.exec(text)).find(
    Boolean,
  );
  if (linkMatch) {
    return {lat: Number(linkMatch[1]), lon: Number(linkMatch[2])};
  }
  const groups = ANGLE_PAIR.exec(cleanAnglePair(text))?.slice(1);
  // "51,5" is one number with a decimal comma, not a pair.
  if (!groups || /^-?\d+,\d+$/.test(text)) {
    return undefined;
  }
  const hasRepeatedAxis = /[NS]{2}|[EW]{2}/.test(
    [groups[4], groups[9]].join(''),
  );
  if (hasRepeatedAxis) {
    return undefined;
  }
  const [first, second] = [groups.slice(0, 5), groups.slice(5)].map(parseAngle);
  return ['E', 'W'].includes(groups[4])
    ? {lat: second, lon: first}
    : {lat: first, lon: second};
}

/** Reads a latitude and longitude as map apps copy them, or from a map link. */
export function parseCoordinates(text: string): ParsedCoordinates {
  // The ordinal indicator is a common stand-in for the degree sign.
  const position = findPosition(
    normalizeText(text.replace(/º/g, '°').normalize('NFKC')).toUpperCase(),
  );
  if (!position) {
    return {status: 'unrecognized'};
  }
  return Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180
    ? {status: 'parsed', position}
    : {status: 'outOfRange'};
}
