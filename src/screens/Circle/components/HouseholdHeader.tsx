import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton/IconButton';
import { Text } from '../../../components/Text/Text';
import { useStyles } from '../../../hooks/useTheme';
import { createStyles } from '../CircleScreen.styles';

interface HouseholdHeaderProps {
  name: string;
  isOrganizer: boolean;
  hasDogs: boolean;
  badge: ReactNode;
  onOptionsPress?(): void;
}

export function HouseholdHeader({
  name,
  isOrganizer,
  hasDogs,
  badge,
  onOptionsPress,
}: HouseholdHeaderProps) {
  const styles = useStyles(createStyles);
  const caption = [isOrganizer && 'Organizer', !hasDogs && 'No dogs'].filter(Boolean).join(' · ');
  return (
    <View style={styles.householdHeader}>
      <View style={styles.householdSummary}>
        <View style={styles.householdName}>
          <Text role="heading" variant="rowTitle">
            {name}
          </Text>
          {caption ? (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          ) : null}
        </View>
        {badge}
      </View>
      {onOptionsPress && (
        <View style={styles.householdOptions}>
          <IconButton
            variant="plain"
            icon={Ellipsis}
            accessibilityLabel={`Options for ${name}`}
            onPress={onOptionsPress}
          />
        </View>
      )}
    </View>
  );
}
