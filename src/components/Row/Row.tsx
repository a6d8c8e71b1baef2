import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/layout';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Icon } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

/** Below this window width, at the default text size, the title needs the whole line. */
const MIN_FULL_LAYOUT_WIDTH = 280;

export interface RowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: LucideIcon;
  /** An avatar, in place of icon. */
  leading?: ReactNode;
  /** Follows the title on its line. */
  badge?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  accessibilityLabel?: string;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  badge,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  accessibilityLabel,
}: RowProps) {
  const isNarrow = useIsNarrow(MIN_FULL_LAYOUT_WIDTH);
  const valueText = value ? (
    <Text variant="detail" color="textMuted" style={!isNarrow && styles.trailingValue}>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon && !isNarrow ? (
        <IconTile icon={icon} color={isDestructive ? 'error' : 'primary'} />
      ) : (
        leading
      )}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" color={isDestructive ? 'error' : 'text'} style={styles.title}>
            {title}
          </Text>
          {badge}
        </View>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {isNarrow && valueText}
      </View>
      {!isNarrow && valueText}
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} color="textMuted" />
        </View>
      )}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: 11 },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1 },
  trailingValue: { maxWidth: '45%', textAlign: 'right' },
  chevron: { marginLeft: -6 },
});
