import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { styles } from './Header.styles';

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  /** Icon buttons. */
  children?: ReactNode;
}

export function StackHeader({ title, subtitle, children }: StackHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={navigation.goBack} />
      <View style={styles.text}>
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
