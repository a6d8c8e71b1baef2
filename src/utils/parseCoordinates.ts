import { decode } from 'pluscodes';
import type { Coordinates } from '../platform/types';
import { parseCoordinatePair } from './parseCoordinatePair';
import { isShortLink, parseMapLink } from './parseMapLink';

const COPY_HINT = 'In your map app, press and hold on your home, then copy the two numbers.';

const FAILURE_MESSAGES = {
  shortPlusCode:
    'That’s a short Plus Code. Use the full one, with 8 characters before the +, or paste coordinates.',
  impreciseCode:
    'That Plus Code covers too large an area. Use one with 2 or more characters after the +.',
  outOfRange:
    'Those numbers are off the map. Latitude comes first (−90 to 90), then longitude (−180 to 180).',
  shortLink: `A short link has no coordinates in it. ${COPY_HINT}`,
  unreadableLink: `We can’t find an exact spot in that link. ${COPY_HINT}`,
  notUnderstood:
    'We couldn’t read that. Try coordinates like 45.5231, -122.6412 or a full Plus Code.',
};

type FailureCause = keyof typeof FAILURE_MESSAGES;

type ParseCoordinatesResult =
  { status: 'parsed'; coordinates: Coordinates } | { status: FailureCause; message: string };

/** Zero-width and text direction marks, which map apps put around copied numbers. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const LINK_PATTERN = /(?:^|[\s<(])((?:geo:|https?:\/\/|(?:[a-z\d-]+\.)+[a-z]{2,}[/?])[^\s>]+)/i;
const PLUS_CODE_PATTERN =
  /(?:^|[\s(]|PLUS\.CODES\/)([2-9CFGHJMPQRVWX]{2}[02-9CFGHJMPQRVWX]{2,6})(?: ?\+ ?|%2B)([2-9CFGHJMPQRVWX]*)(?=$|[\s,)])/;
const FULL_PLUS_CODE_PREFIX_LENGTH = 8;

function createFailure(cause: FailureCause): ParseCoordinatesResult {
  return { status: cause, message: FAILURE_MESSAGES[cause] };
}

function validateCoordinates(coordinates: Coordinates | null): ParseCoordinatesResult {
  if (!coordinates) {
    return createFailure('notUnderstood');
  }
  const { latitude, longitude } = coordinates;
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
    ? { status: 'parsed', coordinates: { latitude, longitude } }
    : createFailure('outOfRange');
}

function parsePlusCode(prefix: string, suffix: string): ParseCoordinatesResult {
  if (prefix.length < FULL_PLUS_CODE_PREFIX_LENGTH) {
    return createFailure('shortPlusCode');
  }
  if (prefix.includes('0') || suffix.length < 2) {
    return createFailure('impreciseCode');
  }
  return validateCoordinates(decode(`${prefix}+${suffix}`));
}

/** Parses pasted coordinates, a map link or a full Plus Code. A failure's message is for the user. */
export function parseCoordinates(pastedText: string): ParseCoordinatesResult {
  const text = pastedText.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();

  const link = LINK_PATTERN.exec(text)?.[1];
  const coordinates = link
    ? (parseMapLink(link) ?? parseCoordinatePair(text.replace(link, '')))
    : parseCoordinatePair(text);
  if (coordinates) {
    return validateCoordinates(coordinates);
  }

  const plusCode = PLUS_CODE_PATTERN.exec(text.toUpperCase());
  if (plusCode) {
    return parsePlusCode(plusCode[1], plusCode[2]);
  }
  if (link) {
    return createFailure(isShortLink(link) ? 'shortLink' : 'unreadableLink');
  }
  return createFailure('notUnderstood');
}
