import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ThemeColors } from '../../constants/colors';
import { GAP, MIN_TOUCH_TARGET, RADIUS, SCREEN_PADDING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import { Text } from '../Text/Text';
import { PresentationQueueContext, usePresentationQueue } from './usePresentationQueue';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  /** May be omitted when the parent mounts the sheet only while it is open. */
  visible?: boolean;
  title: string;
  message?: ReactNode;
  onClose(): void;
  children?: ReactNode;
  /** Fixed below the scrolling content, for buttons that must stay in reach. */
  footer?: ReactNode;
}

/**
 * A bottom sheet. iOS cannot present a Modal while another is being dismissed, so a flow of
 * several steps swaps the content of one Sheet.
 */
export function Sheet({ visible = true, ...panelProps }: SheetProps) {
  return visible && <SheetModal {...panelProps} />;
}

function SheetModal(panelProps: SheetProps) {
  const { isPresented, nestedQueue } = usePresentationQueue();
  const navigation = useContext(NavigationContext);
  const closeSheet = useEffectEvent(panelProps.onClose);

  // A pressed notification can open another screen, which the Modal would cover.
  useEffect(() => navigation?.addListener('blur', () => closeSheet()), [navigation]);

  return (
    <Modal
      visible={isPresented}
      aria-label={panelProps.title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={panelProps.onClose}
    >
      <PresentationQueueContext value={nestedQueue}>
        <SheetPanel {...panelProps} />
      </PresentationQueueContext>
    </Modal>
  );
}

function SheetPanel({ title, message, onClose, children, footer }: SheetProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { dragGesture, translationStyle } = useSheetMotion(onClose);
  return (
    <GestureHandlerRootView style={[styles.scrim, { paddingTop: insets.top }]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose()}
          style={styles.backdrop}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { paddingBottom: insets.bottom + SCREEN_PADDING },
            translationStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <Text role="heading" variant="sheetTitle">
                {title}
              </Text>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {message ? <Text color="textMuted">{message}</Text> : null}
            {children}
          </ScrollView>
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    fill: { flex: 1 },
    backdrop: { flex: 1, minHeight: MIN_TOUCH_TARGET },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    header: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 6 },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 5,
      marginTop: GAP,
      marginBottom: 16,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.border,
    },
    content: { gap: GAP, paddingHorizontal: SCREEN_PADDING },
    footer: { paddingTop: 16 },
  });
