import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useForegroundReporting } from '../hooks/useForegroundReporting';
import { useTheme } from '../hooks/useTheme';
import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './types';
import { useNotificationRouting } from './useNotificationRouting';

export function NavigationRoot() {
  const navigation = useNavigationContainerRef<RootStackParamList>();
  useNotificationRouting(navigation);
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
    <NavigationContainer ref={navigation} theme={theme}>
      <RootNavigator />
    </NavigationContainer>
  );
}
