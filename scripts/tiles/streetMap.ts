import { MAP_COLORS } from '../../src/constants/map';
import type { MapPoint } from '../../src/utils/webMercator';
import { computeDistance, estimateTextWidth, type Label } from './labels';
import { LAYERS, type Layer } from './layers';
import type { Shape } from './region';
import { formatTilePoint, intersectsTile, type Tile } from './tileGrid';

/** Exceeds half of the widest line, in points. */
const LINE_MARGIN = 16;
/** Lines widen more slowly than the map grows, so they stay visible at low zoom levels. */
const LINE_GROWTH_PER_ZOOM = 1.7;
/** The largest change of direction under one label, in radians. */
const MAX_LABEL_BEND = 0.15;

function drawShape({ layer, paths }: Shape, tile: Tile): string {
  const pathData = paths
    .map(path => `M${path.map(point => formatTilePoint(point, tile)).join('L')}`)
    .join('');
  if (layer.lineWidth === undefined) {
    return `<path d="${pathData}" fill="${layer.color}" fill-rule="evenodd"/>`;
  }
  const width = layer.lineWidth * LINE_GROWTH_PER_ZOOM ** (tile.zoom - 16);
  return `<path d="${pathData}" fill="none" stroke="${layer.color}" stroke-width="${width}"/>`;
}

function sortByLayer(shapes: Shape[], layers: Layer[]): Shape[] {
  return layers.flatMap(layer => shapes.filter(shape => shape.layer === layer));
}

export function drawStreetMap(shapes: Shape[], tile: Tile): string {
  const visibleShapes = shapes.filter(
    shape => tile.zoom >= shape.layer.minZoom && intersectsTile(shape.bounds, tile, LINE_MARGIN),
  );
  const elements = sortByLayer(visibleShapes, LAYERS).map(shape => drawShape(shape, tile));
  return `<rect width="100%" height="100%" fill="${MAP_COLORS.land}"/>${elements.join('')}`;
}

function computeDirection(from: MapPoint, to: MapPoint): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** Merges consecutive segments of nearly equal direction: librsvg cannot draw text on a curve. */
function listStraightSections(path: MapPoint[]): [MapPoint, MapPoint][] {
  const sections: [MapPoint, MapPoint][] = [];
  let sectionDirection = 0;
  for (let index = 1; index < path.length; index++) {
    const direction = computeDirection(path[index - 1], path[index]);
    if (index > 1 && Math.cos(direction - sectionDirection) > Math.cos(MAX_LABEL_BEND)) {
      sections[sections.length - 1][1] = path[index];
    } else {
      sections.push([path[index - 1], path[index]]);
      sectionDirection = direction;
    }
  }
  return sections;
}

function listSectionLabels(text: string, section: [MapPoint, MapPoint], zoom: number): Label[] {
  // West to east keeps the text upright.
  const [start, end] = [...section].sort((first, second) => first.x - second.x);
  const length = computeDistance(start, end) * 2 ** zoom;
  const labelCount = Math.floor(length / estimateTextWidth(text));
  return Array.from({ length: labelCount }, (_, index) => {
    const ratio = (index + 0.5) / labelCount;
    return {
      text,
      center: { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio },
      angle: computeDirection(start, end),
      color: MAP_COLORS.label,
    };
  });
}

function isContinuation(path: MapPoint[], nextPath: MapPoint[]): boolean {
  return computeDistance(path[path.length - 1], nextPath[0]) === 0;
}

/** OpenStreetMap splits a street into ways, many of which are too short for a label. */
function joinPaths(paths: MapPoint[][]): MapPoint[][] {
  let joinedPaths: MapPoint[][] = [];
  for (const path of paths) {
    const previousPath = joinedPaths.find(other => isContinuation(other, path)) ?? [];
    const remainingPaths = joinedPaths.filter(other => other !== previousPath);
    const nextPath = remainingPaths.find(other => isContinuation(path, other)) ?? [];
    joinedPaths = remainingPaths.filter(other => other !== nextPath);
    joinedPaths.push([...previousPath.slice(0, -1), ...path, ...nextPath.slice(1)]);
  }
  return joinedPaths;
}

/** Returns every position at which a street name fits, major roads first. */
export function listStreetLabels(shapes: Shape[], zoom: number): Label[] {
  const labeledLayers = LAYERS.filter(layer => zoom >= (layer.labelMinZoom ?? Infinity)).reverse();
  const pathsByName = new Map<string, MapPoint[][]>();
  for (const { name, paths } of sortByLayer(shapes, labeledLayers)) {
    if (name) {
      pathsByName.set(name, [...(pathsByName.get(name) ?? []), ...paths]);
    }
  }
  return Array.from(pathsByName).flatMap(([name, paths]) =>
    joinPaths(paths)
      .flatMap(listStraightSections)
      .flatMap(section => listSectionLabels(name, section, zoom)),
  );
}
