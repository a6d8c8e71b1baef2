import { geoArea, geoCentroid, geoMercator, geoPath, type GeoPath } from 'd3-geo';
import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-50m.json' with { type: 'json' };
import { MAP_COLORS, TILE_SIZE } from '../../src/constants/map';
import { computeWorldSize, type MapPoint } from '../../src/utils/webMercator';
import { estimateTextWidth, type Label } from './labels';
import type { Region } from './region';
import { formatTilePoint, intersectsTile, projectPosition, type Tile } from './tileGrid';

type WorldTopology = Topology<{ countries: GeometryCollection<{ name: string }> }>;

/** Keeps the outline that clipping adds outside of the tile, in points. */
const CLIP_MARGIN = 4;
/** From a region's marker down to its name, in points. */
const REGION_LABEL_OFFSET = 14;

function createTilePath({ zoom, x, y }: Tile): GeoPath {
  const worldSize = computeWorldSize(zoom);
  const projection = geoMercator()
    .scale(worldSize / (2 * Math.PI))
    .translate([worldSize / 2 - x * TILE_SIZE, worldSize / 2 - y * TILE_SIZE])
    .clipExtent([
      [-CLIP_MARGIN, -CLIP_MARGIN],
      [TILE_SIZE + CLIP_MARGIN, TILE_SIZE + CLIP_MARGIN],
    ]);
  return geoPath(projection);
}

const worldPath = createTilePath({ zoom: 0, x: 0, y: 0 });

/** Returns the polygons of a country with their bounds, largest first. */
function splitLandmasses(geometry: Polygon | MultiPolygon) {
  return (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates)
    .map(coordinates => {
      const polygon: Polygon = { type: 'Polygon', coordinates };
      const [[minX, minY], [maxX, maxY]] = worldPath.bounds(polygon);
      return { polygon, area: geoArea(polygon), bounds: { minX, minY, maxX, maxY } };
    })
    .sort((first, second) => second.area - first.area);
}

const topology = worldAtlas as unknown as WorldTopology;
const countries = feature(topology, topology.objects.countries)
  .features.map(({ properties, geometry }) => ({
    name: properties.name,
    landmasses: splitLandmasses(geometry as Polygon | MultiPolygon),
  }))
  .sort((first, second) => second.landmasses[0].area - first.landmasses[0].area);

function computeCenter({ bounds }: Region): MapPoint {
  return { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 };
}

/** Draws the countries, and a marker that shows where to zoom in for each region. */
export function drawWorldMap(regions: Region[], tile: Tile): string {
  const tilePath = createTilePath(tile);
  const land = countries
    .flatMap(country => country.landmasses)
    .filter(({ bounds }) => intersectsTile(bounds, tile, CLIP_MARGIN))
    .map(({ polygon }) => `<path d="${tilePath(polygon) ?? ''}"/>`);
  const markers = regions.map(
    region =>
      `<circle r="5" transform="translate(${formatTilePoint(computeCenter(region), tile)})"/>`,
  );
  return `<rect width="100%" height="100%" fill="${MAP_COLORS.water}"/>
    <g fill="${MAP_COLORS.land}" stroke="${MAP_COLORS.boundary}" stroke-width="0.5">${land.join('')}</g>
    <g fill="${MAP_COLORS.region}" stroke="${MAP_COLORS.labelHalo}" stroke-width="2">${markers.join('')}</g>`;
}

/** Returns the region names, then the name of each country that is large enough to carry it. */
export function listWorldLabels(regions: Region[], zoom: number): Label[] {
  const scale = 2 ** zoom;
  const regionLabels = regions.map(region => {
    const { x, y } = computeCenter(region);
    const center = { x, y: y + REGION_LABEL_OFFSET / scale };
    return { text: region.name, center, angle: 0, color: MAP_COLORS.region };
  });
  const countryLabels = countries.flatMap(({ name, landmasses: [{ polygon }] }) => {
    const diameter = 2 * Math.sqrt(worldPath.area(polygon) / Math.PI) * scale;
    const center = projectPosition(geoCentroid(polygon));
    return diameter > estimateTextWidth(name)
      ? [{ text: name, center, angle: 0, color: MAP_COLORS.label }]
      : [];
  });
  return [...regionLabels, ...countryLabels];
}
