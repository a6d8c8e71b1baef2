import Check from 'lucide-react-native/icons/check';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon/Icon';
import { Text } from '../../../components/Text/Text';
import type { ThemeColors } from '../../../constants/colors';
import { RADIUS } from '../../../constants/layout';
import { useStyles } from '../../../hooks/useTheme';
import { ONBOARDING_STEPS, type OnboardingStep } from '../../../utils/onboardingStep';

export function StepIndicator({ step }: { step: OnboardingStep }) {
  const styles = useStyles(createStyles);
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

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    indicator: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
    },
    connector: {
      flex: 1,
      maxWidth: 34,
      height: 3,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.border,
    },
    marker: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.border,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
    },
    currentMarker: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
    completedMarker: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
