import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../redux/hooks';
import { selectAppearance } from '../redux/selectors/preferences';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './ThemeContext';

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useAppSelector(selectAppearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
