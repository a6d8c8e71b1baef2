export const LIGHT_COLORS = {
  background: '#F6F9F7',
  surface: '#FFFFFF',
  border: '#E3E8E5',
  /** Outlines and tracks of controls: 3:1 against the surface. */
  outline: '#868F9B',
  text: '#111827',
  textMuted: '#5B6472',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D1FAE5',
  onPrimaryContainer: '#065F46',
  /** For charts only: too light to carry text. */
  accent: '#10B981',
  warning: '#F59E0B',
  onWarning: '#2B1902',
  warningContainer: '#FEF3C7',
  onWarningContainer: '#8A4B0B',
  neutralContainer: '#E5E7EB',
  onNeutralContainer: '#374151',
  error: '#C62828',
  onError: '#FFFFFF',
  errorContainer: '#FEE2E2',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(11, 17, 13, 0.5)',
  shadow: 'rgba(17, 24, 39, 0.06)',
  strongShadow: 'rgba(17, 24, 39, 0.16)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: '#0B110D',
  surface: '#15201A',
  border: '#273F32',
  outline: '#63776B',
  text: '#F9FAFB',
  textMuted: '#9CA3AF',
  primary: '#34D399',
  onPrimary: '#0B110D',
  primaryContainer: '#0B3B2D',
  onPrimaryContainer: '#A7F3D0',
  accent: '#34D399',
  warning: '#FBBF24',
  onWarning: '#2B1902',
  warningContainer: '#3A2A0A',
  onWarningContainer: '#FCD34D',
  neutralContainer: '#232B28',
  onNeutralContainer: '#D1D5DB',
  error: '#F87171',
  onError: '#0B110D',
  errorContainer: '#3B1515',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  strongShadow: 'rgba(0, 0, 0, 0.6)',
};

/** primary means clear, warning means out or wait, neutral means unknown. */
export type Tone = 'primary' | 'warning' | 'neutral' | 'error';

export const TONE_COLORS: Record<
  Tone,
  Record<'fill' | 'onFill' | 'container' | 'onContainer', ColorName>
> = {
  primary: {
    fill: 'primary',
    onFill: 'onPrimary',
    container: 'primaryContainer',
    onContainer: 'onPrimaryContainer',
  },
  warning: {
    fill: 'warning',
    onFill: 'onWarning',
    container: 'warningContainer',
    onContainer: 'onWarningContainer',
  },
  neutral: {
    fill: 'textMuted',
    onFill: 'surface',
    container: 'neutralContainer',
    onContainer: 'onNeutralContainer',
  },
  error: { fill: 'error', onFill: 'onError', container: 'errorContainer', onContainer: 'error' },
};
