import type { ColorName } from '../../../constants/colors';
import type { ConflictLevel } from '../../../utils/timelineLayout';

export type BlockColors = Record<'fill' | 'border' | 'content', ColorName>;

export const NEIGHBOR_COLORS: Record<ConflictLevel, BlockColors> = {
  overlap: { fill: 'warningContainer', border: 'warning', content: 'onWarningContainer' },
  conflict: { fill: 'warningContainer', border: 'warningContainer', content: 'onWarningContainer' },
  none: { fill: 'background', border: 'border', content: 'text' },
};
