import type { Coordinates } from '../platform/types';
import { parseCoordinatePair } from './parseCoordinatePair';

interface LinkFormat {
  /** Matches the start of a link without its "https://". */
  origin: RegExp;
  /** Patterns whose groups hold the marked position, latitude first. */
  markers: RegExp[];
  /** Patterns whose groups hold the center of the view, latitude first. */
  centers: RegExp[];
}

// Formats are tied to their origin because services disagree: Yandex's `ll` is longitude first.
const LINK_FORMATS: LinkFormat[] = [
  {
    origin: /^geo:/i,
    markers: [/[?&]q=([^&(]+)/],
    centers: [/^geo:([-\d.]+),([-\d.]+)(?!.*;crs=(?!wgs84))/i],
  },
  {
    origin: /^(?:www\.|maps\.)?google\.[a-z.]+[/?]/i,
    markers: [
      // Places viewed earlier precede the selected one.
      /^.*!3d([-\d.]+)!4d([-\d.]+)/,
      /\/(?:place|search)\/([^/?]+)/,
      /[?&](?:q|query)=(?:loc:)?([^&(]+)/,
    ],
    centers: [/\/@([-\d.]+),([-\d.]+)/, /[?&](?:ll|center)=([^&]+)/],
  },
  {
    origin: /^maps\.apple\.com[/?]/i,
    markers: [/[?&](?:ll|coordinate)=([^&]+)/, /[?&]q=([^&]+)/],
    centers: [/[?&]center=([^&]+)/],
  },
  {
    origin: /^(?:www\.)?(?:openstreetmap|osm)\.org[/?#]/i,
    markers: [/^(?=.*[?&]m?lat=([-\d.]+))(?=.*[?&]m?lon=([-\d.]+))/, /[?&]query=([^&#]+)/],
    centers: [/#map=[\d.]+\/([-\d.]+)\/([-\d.]+)/],
  },
  {
    origin: /^(?:www\.)?bing\.com\/maps/i,
    markers: [/[?&]sp=point\.([-\d.]+)_([-\d.]+)/],
    centers: [/[?&]cp=([-\d.]+)~([-\d.]+)/],
  },
  { origin: /^(?:\w+\.)?waze\.com\//i, markers: [/[?&](?:ll=|to=ll\.)([^&]+)/], centers: [] },
];

/** A link to a named place, a search or a route, whose view can be centered somewhere else. */
const NAMED_TARGET_PATTERN =
  /\/(?:place|search|dir|directions|node|way|relation)\b|[?&](?:q|query|cid|address|daddr|rtp)=/;
const SHORT_LINK_PATTERN =
  /^(?:(?:maps\.app\.)?goo\.gl|g\.co|share\.google|maps\.apple|osm\.org\/go|binged\.it|bit\.ly)\//i;

function removeScheme(link: string): string {
  return link.replace(/^https?:\/\//i, '');
}

function decodeLink(link: string): string | null {
  try {
    return decodeURIComponent(link.replace(/\+/g, ' '));
  } catch {
    return null;
  }
}

export function isShortLink(link: string): boolean {
  return SHORT_LINK_PATTERN.test(removeScheme(link));
}

/** Returns the position that a geo: URI or a map service's link points to, without a range check. */
export function parseMapLink(link: string): Coordinates | null {
  const address = decodeLink(removeScheme(link));
  const format = address && LINK_FORMATS.find(({ origin }) => origin.test(address));
  if (!format) {
    return null;
  }
  const centers = NAMED_TARGET_PATTERN.test(address) ? [] : format.centers;
  for (const pattern of [...format.markers, ...centers]) {
    const match = pattern.exec(address);
    const coordinates = match && parseCoordinatePair(match.slice(1).join(' '));
    if (coordinates) {
      return coordinates;
    }
  }
  return null;
}
