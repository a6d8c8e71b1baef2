import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './Header.styles';

/** A longer name would be truncated on a small phone. */
const MAX_LARGE_TITLE_LENGTH = 18;

interface TabHeaderProps {
  /** The small line above the title. */
  caption: string;
  title: string;
  /** Turns the title into a menu button. */
  onTitlePress?(): void;
  /** Icon buttons. */
  children?: ReactNode;
}

export function TabHeader({ caption, title, onTitlePress, children }: TabHeaderProps) {
  const text = (
    <>
      <Text variant="detail" color="textMuted" maxFontSizeMultiplier={1.4}>
        {caption}
      </Text>
      <View style={styles.titleLine}>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {onTitlePress && <Icon icon={ChevronDown} size={22} />}
      </View>
    </>
  );
  return (
    <View style={styles.header}>
      {onTitlePress ? (
        <Touchable onPress={() => onTitlePress()} style={styles.text}>
          {text}
        </Touchable>
      ) : (
        <View style={styles.text}>{text}</View>
      )}
      {children}
    </View>
  );
}
