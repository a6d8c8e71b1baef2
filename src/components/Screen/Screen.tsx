import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ThemeColors } from '../../constants/colors';
import { GAP, SCREEN_PADDING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import { useScreenContentStyle } from './useScreenContentStyle';

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard, for the main action. */
  footer?: ReactNode;
  /** False when children hold their own list; style that list with useScreenContentStyle. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  refreshControl,
}: ScreenProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const contentStyle = useScreenContentStyle();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content has already padded.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={[contentStyle, footer ? styles.aboveFooter : null]}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: contentStyle.paddingBottom }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    aboveFooter: { paddingBottom: GAP },
    footer: { gap: 8, paddingTop: 8, paddingHorizontal: SCREEN_PADDING },
  });
