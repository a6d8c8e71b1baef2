import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useForegroundReporting } from '../hooks/useForegroundReporting';
import { useTheme } from '../hooks/useTheme';
import { RootNavigator } from './RootNavigator';

export function NavigationRoot() {
  useForegroundReporting();
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer theme={theme}>
      <RootNavigator />
    </NavigationContainer>
  );
}
