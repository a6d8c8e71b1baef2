import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '../../constants/layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

interface TextLinkProps {
  label: string;
  onPress(): void;
}

/** A button that takes one text line of layout; its touch target extends beyond that line. */
export function TextLink({ label, onPress }: TextLinkProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <Text variant="label" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    marginVertical: -12,
    paddingVertical: 12,
  },
});
