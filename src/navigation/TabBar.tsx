import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import PawPrint from 'lucide-react-native/icons/paw-print';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon/Icon';
import { Text } from '../components/Text/Text';
import { Touchable } from '../components/Touchable/Touchable';
import type { ThemeColors } from '../constants/colors';
import { GAP, RADIUS } from '../constants/layout';
import { useStyles } from '../hooks/useTheme';
import { ContentFade } from './ContentFade';
import type { TabParamList } from './types';

const TAB_ICONS: Record<string, LucideIcon> = {
  Home: PawPrint,
  Schedule: CalendarDays,
  Circle: UsersRound,
  Household: House,
} satisfies Record<keyof TabParamList, LucideIcon>;

/** Floats over the screens, and reports its height so that they can pad their content. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(createStyles);
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, GAP) }]}
    >
      <ContentFade />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'onPrimaryContainer' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon icon={TAB_ICONS[route.name]} color={color} size={22} />
              <Text variant="tabLabel" color={color} maxFontSizeMultiplier={1.15} numberOfLines={1}>
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      paddingHorizontal: 15,
      pointerEvents: 'box-none',
    },
    bar: {
      flexDirection: 'row',
      padding: 5,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
      boxShadow: `0 8px 22px ${colors.strongShadow}`,
    },
    tab: {
      flex: 1,
      minHeight: 56,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      borderRadius: RADIUS.pill,
    },
    selectedTab: { backgroundColor: colors.primaryContainer },
  });
