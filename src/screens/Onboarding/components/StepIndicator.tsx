import Check from 'lucide-react-native/icons/check';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon/Icon';
import { Text } from '../../../components/Text/Text';
import { useStyles } from '../../../hooks/useTheme';
import { ONBOARDING_STEPS, type OnboardingStep } from '../../../utils/onboardingStep';
import { createStepIndicatorStyles } from '../OnboardingScreen.styles';

export function StepIndicator({ step }: { step: OnboardingStep }) {
  const styles = useStyles(createStepIndicatorStyles);
  const currentIndex = ONBOARDING_STEPS.indexOf(step);
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${currentIndex + 1} of ${ONBOARDING_STEPS.length}`}
      style={styles.indicator}
    >
      {ONBOARDING_STEPS.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && <View style={styles.connector} />}
          {index < currentIndex ? (
            <View style={[styles.marker, styles.completedMarker]}>
              <Icon icon={Check} color="onPrimary" size={16} />
            </View>
          ) : (
            <View style={[styles.marker, index === currentIndex && styles.currentMarker]}>
              <Text
                variant="label"
                color={index === currentIndex ? 'onPrimaryContainer' : 'textMuted'}
                maxFontSizeMultiplier={1.3}
              >
                {index + 1}
              </Text>
            </View>
          )}
        </Fragment>
      ))}
    </View>
  );
}
