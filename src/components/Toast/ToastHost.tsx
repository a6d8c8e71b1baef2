import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { ThemeColors } from '../../constants/colors';
import { GAP, RADIUS } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectNextNotice } from '../../redux/selectors/queue';
import { noticeDismissed } from '../../redux/slices/noticesSlice';
import { Banner } from '../Banner/Banner';
import { ERROR_TOAST_DURATION_MS, showErrorToast } from './showToast';

const TOAST_CONFIG: ToastConfig = {
  success: ({ isVisible, text1 = '' }) =>
    isVisible && <ToastBanner tone="primary" icon={CircleCheck} message={text1} />,
  error: ({ isVisible, text1 = '' }) =>
    isVisible && <ToastBanner tone="error" icon={CircleAlert} message={text1} />,
};

function ToastBanner(props: ComponentProps<typeof Banner>) {
  useVoiceOverAnnouncement(props.message);
  return (
    <View style={useStyles(createStyles).toast}>
      <Banner {...props} />
    </View>
  );
}

/** Displays toasts, and the store's notices one after another. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNextNotice);

  useEffect(() => {
    if (!notice) {
      return undefined;
    }
    showErrorToast(notice.text);
    // onHide is not called when another toast replaces this one.
    const timer = setTimeout(() => dispatch(noticeDismissed(notice.id)), ERROR_TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + GAP} />;
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    toast: {
      alignSelf: 'stretch',
      marginHorizontal: GAP,
      borderRadius: RADIUS.card,
      boxShadow: `0 8px 22px ${colors.strongShadow}`,
    },
  });
