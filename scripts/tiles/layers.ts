import { MAP_COLORS } from '../../src/constants/map';

export interface Layer {
  /** OpenStreetMap tag values that select the layer, by tag key. */
  tags: Record<string, RegExp>;
  color: string;
  minZoom: number;
  /** Line width in points at zoom level 16. A layer without one draws polygons. */
  lineWidth?: number;
  /** The zoom level from which lines are labeled with their `name` tag. */
  labelMinZoom?: number;
}

/** The zoom level at which region data replaces the world map. */
export const STREET_MIN_ZOOM = 12;

/** In drawing order. */
export const LAYERS: Layer[] = [
  {
    tags: {
      leisure: /^(park|dog_park|garden|playground|pitch|golf_course|nature_reserve)$/,
      landuse: /^(grass|forest|meadow|cemetery|allotments|recreation_ground|village_green)$/,
      natural: /^(wood|grassland|scrub|heath)$/,
    },
    color: MAP_COLORS.park,
    minZoom: STREET_MIN_ZOOM,
  },
  {
    tags: { natural: /^(water|bay)$/, landuse: /^(reservoir|basin)$/, waterway: /^riverbank$/ },
    color: MAP_COLORS.water,
    minZoom: STREET_MIN_ZOOM,
  },
  {
    tags: { waterway: /^(river|canal|stream)$/, natural: /^coastline$/ },
    color: MAP_COLORS.water,
    minZoom: STREET_MIN_ZOOM,
    lineWidth: 5,
  },
  { tags: { building: /^(?!no$)/ }, color: MAP_COLORS.building, minZoom: 16 },
  {
    tags: { highway: /^(service|track|path|cycleway)$/ },
    color: MAP_COLORS.road,
    minZoom: 15,
    lineWidth: 3,
  },
  {
    tags: { highway: /^(residential|living_street|unclassified|pedestrian|road)$/ },
    color: MAP_COLORS.road,
    minZoom: STREET_MIN_ZOOM,
    lineWidth: 10,
    labelMinZoom: 15,
  },
  {
    tags: { highway: /^(secondary|tertiary)(_link)?$/ },
    color: MAP_COLORS.road,
    minZoom: STREET_MIN_ZOOM,
    lineWidth: 14,
    labelMinZoom: 14,
  },
  {
    tags: { highway: /^(motorway|trunk|primary)(_link)?$/ },
    color: MAP_COLORS.majorRoad,
    minZoom: STREET_MIN_ZOOM,
    lineWidth: 16,
    labelMinZoom: 13,
  },
];

export function findLayer(tags: Record<string, unknown>, isLine: boolean): Layer | undefined {
  // A tunnel would be drawn across the buildings above it.
  if (tags.tunnel === 'yes') {
    return undefined;
  }
  return LAYERS.find(
    layer =>
      (layer.lineWidth !== undefined) === isLine &&
      Object.entries(layer.tags).some(
        ([key, pattern]) => typeof tags[key] === 'string' && pattern.test(tags[key]),
      ),
  );
}
