import { MAP_COLORS } from '../../src/constants/map';
import type { MapPoint } from '../../src/utils/webMercator';
import { computeBounds, formatTilePoint, intersectsTile, type Tile } from './tileGrid';

export interface Label {
  text: string;
  /** In points at zoom level 0. */
  center: MapPoint;
  /** Clockwise rotation in radians. */
  angle: number;
  color: string;
}

const FONT_SIZE = 10;
const CELL_SIZE = 12;
/** The minimum distance between two labels with the same text, in points. */
const REPEAT_DISTANCE = 240;

/** Returns an upper estimate in points, since the font depends on the operating system. */
export function estimateTextWidth(text: string): number {
  return text.length * FONT_SIZE * 0.6;
}

export function computeDistance(from: MapPoint, to: MapPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function listCoveredCells({ text, center, angle }: Label, scale: number): string[] {
  const halfWidth = estimateTextWidth(text) / 2;
  const cells = [];
  for (let along = -halfWidth; along <= halfWidth; along += CELL_SIZE / 2) {
    for (const across of [-FONT_SIZE / 2, FONT_SIZE / 2]) {
      const x = center.x * scale + along * Math.cos(angle) - across * Math.sin(angle);
      const y = center.y * scale + along * Math.sin(angle) + across * Math.cos(angle);
      cells.push(`${Math.floor(x / CELL_SIZE)},${Math.floor(y / CELL_SIZE)}`);
    }
  }
  return cells;
}

/**
 * Drops each candidate that overlaps or repeats an earlier one. Labels are selected for a whole
 * zoom level, so that one crossing a tile edge is drawn on both sides of it.
 */
export function selectLabels(candidates: Label[], zoom: number): Label[] {
  const scale = 2 ** zoom;
  const occupiedCells = new Set<string>();
  const centersByText = new Map<string, MapPoint[]>();
  const labels = [];
  for (const label of candidates) {
    const cells = listCoveredCells(label, scale);
    const centers = centersByText.get(label.text) ?? [];
    const isRepeat = centers.some(
      center => computeDistance(center, label.center) * scale < REPEAT_DISTANCE,
    );
    if (!isRepeat && !cells.some(cell => occupiedCells.has(cell))) {
      cells.forEach(cell => occupiedCells.add(cell));
      centersByText.set(label.text, [...centers, label.center]);
      labels.push(label);
    }
  }
  return labels;
}

function escapeXml(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ').replace(/[&<>]/g, symbol => `&#${symbol.charCodeAt(0)};`);
}

export function drawLabels(labels: Label[], tile: Tile): string {
  const elements = labels
    .filter(({ text, center }) =>
      intersectsTile(computeBounds([center]), tile, estimateTextWidth(text)),
    )
    .map(({ text, center, angle, color }) => {
      const transform = `translate(${formatTilePoint(center, tile)}) rotate(${(angle * 180) / Math.PI})`;
      return `<text transform="${transform}" y="3.5" fill="${color}">${escapeXml(text)}</text>`;
    });
  return `<g font-family="Inter, Helvetica, Arial, sans-serif" font-size="${FONT_SIZE}"
    font-weight="600" text-anchor="middle" paint-order="stroke" stroke="${MAP_COLORS.labelHalo}"
    stroke-width="2.5">${elements.join('')}</g>`;
}
