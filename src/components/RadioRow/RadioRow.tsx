import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Row, type RowProps } from '../Row/Row';
import { Touchable } from '../Touchable/Touchable';

interface RadioRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'badge'
> {
  isSelected: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function RadioRow({ isSelected, onPress, style, ...rowProps }: RadioRowProps) {
  const indicator = (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      color={isSelected ? 'primary' : 'outline'}
      size={24}
    />
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress()} style={style}>
      <Row {...rowProps} trailing={indicator} />
    </Touchable>
  );
}
