import type { Reactivity } from '../types/api';
import type { Tone } from './colors';

export const REACTIVITY_LEVELS: Record<
  Reactivity,
  { label: string; description: string; tone: Tone }
> = {
  low: { label: 'Low', description: 'rarely barks at dogs', tone: 'primary' },
  medium: { label: 'Medium', description: 'barks at some dogs', tone: 'neutral' },
  high: { label: 'High', description: 'barks at most dogs', tone: 'warning' },
};
