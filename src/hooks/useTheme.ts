import { useContext, useMemo } from 'react';
import type { ThemeColors } from '../constants/colors';
import { ThemeContext, type Theme } from '../context/ThemeContext';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet from the theme's colors. Pass a module-level function. */
export function useStyles<Styles>(createStyles: (colors: ThemeColors) => Styles): Styles {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
