import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Platform, View } from 'react-native';
import { styles as headerStyles } from '../../../components/Header/Header.styles';
import { IconButton } from '../../../components/IconButton/IconButton';
import { OfflineBanner } from '../../../components/OfflineBanner/OfflineBanner';
import { Screen } from '../../../components/Screen/Screen';
import { ScreenIntro } from '../../../components/ScreenIntro/ScreenIntro';
import type { OnboardingStep } from '../../../utils/onboardingStep';
import { stepLayoutStyles as styles } from '../OnboardingScreen.styles';
import { SignOutIconButton } from './SignOutIconButton';
import { StepIndicator } from './StepIndicator';

interface StepLayoutProps {
  step: OnboardingStep;
  title: string;
  message: string;
  /** Also handles Android's back button. */
  onBack?(): void;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({ step, title, message, onBack, footer, children }: StepLayoutProps) {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  // The steps share one route, so the system announces no screen change.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const header = (
    <View style={headerStyles.header}>
      <View style={styles.backSlot}>
        {onBack && <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={onBack} />}
      </View>
      <StepIndicator step={step} />
      <SignOutIconButton />
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScreenIntro title={title} message={message} />
      <OfflineBanner />
      {children}
    </Screen>
  );
}
