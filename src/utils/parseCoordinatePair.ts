import type { Coordinates } from '../platform/types';

interface Angle {
  degrees: number;
  /** Set when a label or a hemisphere names the axis. */
  axis?: keyof Coordinates;
}

const MAX_TEXT_LENGTH = 200;
const NUMBER = '(\\d+(?:\\.\\d+)?)';
const ANGLE_PATTERN = new RegExp(
  '^(?:(LAT|LON) )?(?:([NSEW]) ?)?([+-])?' +
    `${NUMBER}(?:(?: ?° ?| )${NUMBER}(?:(?: ?' ?| )${NUMBER}(?: ?")?| ?')?| ?°)?` +
    '(?: ?([NSEW]))?$',
);
/** Punctuation, or the empty string on either side of a hemisphere, as in "45.52N122.64W". */
const SEPARATOR_PATTERN = /[ ,;/|]+|(?=[NSEW])|(?<=[NSEW])/g;

function normalizeNotation(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]|DEG(?:REES)?/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[，、]/g, ',')
    .replace(/\b(?:NORTH|SOUTH|EAST|WEST)\b/g, word => word[0])
    .replace(/"?\bLAT(?:ITUDE)?\b[".]?\s*[:=]?/g, 'LAT ')
    .replace(/"?\b(?:LNG|LON|LONG|LONGITUDE)\b[".]?\s*[:=]?/g, 'LON ')
    .replace(/[\s()[\]{}]+/g, ' ')
    .replace(/^[ "]+|[ ".,;]+$/g, '');
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, label, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const hemisphere = prefix ?? suffix;
  const parts = [degrees, minutes, seconds].filter(Boolean);
  const isSouthOrWest = hemisphere === 'S' || hemisphere === 'W';
  const isLatitude = label === 'LAT' || hemisphere === 'N' || hemisphere === 'S';
  const isLongitude = label === 'LON' || hemisphere === 'E' || hemisphere === 'W';

  const isContradictory =
    (prefix && suffix) ||
    (isLatitude && isLongitude) ||
    (sign && hemisphere && (sign === '-') !== isSouthOrWest);
  const hasInvalidParts =
    parts.slice(0, -1).some(part => part.includes('.')) ||
    parts.slice(1).some(part => Number(part) > 60) ||
    (minutes && !hemisphere && !text.includes('°'));
  // Whole degrees are a fragment of a longer angle, as in "45,52" or "45° 31.386".
  const isFragment = !minutes && !degrees.includes('.');
  if (isContradictory || hasInvalidParts || isFragment) {
    return null;
  }

  const magnitude = parts.reduce((sum, part, index) => sum + Number(part) / 60 ** index, 0);
  return {
    degrees: sign === '-' || isSouthOrWest ? -magnitude : magnitude,
    axis: isLatitude ? 'latitude' : isLongitude ? 'longitude' : undefined,
  };
}

function combineAngles(first: Angle | null, second: Angle | null): Coordinates | null {
  if (!first || !second || (first.axis && first.axis === second.axis)) {
    return null;
  }
  return first.axis === 'longitude' || second.axis === 'latitude'
    ? { latitude: second.degrees, longitude: first.degrees }
    : { latitude: first.degrees, longitude: second.degrees };
}

/**
 * Parses two angles in decimal or degrees-minutes-seconds notation, without a range check.
 * Commas and spaces occur both inside and between angles, so every split is tried, and text with
 * more than one reading returns null.
 */
export function parseCoordinatePair(text: string): Coordinates | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const pair = normalizeNotation(text);
  const usesDecimalComma = !pair.includes('.');
  const parseSide = (side: string) => parseAngle(usesDecimalComma ? side.replace(',', '.') : side);

  const readings = new Map<string, Coordinates>();
  for (const separator of pair.matchAll(SEPARATOR_PATTERN)) {
    const coordinates = combineAngles(
      parseSide(pair.slice(0, separator.index)),
      parseSide(pair.slice(separator.index + separator[0].length)),
    );
    if (coordinates) {
      readings.set(JSON.stringify(coordinates), coordinates);
    }
  }
  return readings.size === 1 ? [...readings.values()][0] : null;
}
