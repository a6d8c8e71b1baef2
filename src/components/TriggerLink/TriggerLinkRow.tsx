import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/layout';
import { ErrorBanner } from '../ErrorBanner/ErrorBanner';
import { Icon } from '../Icon/Icon';
import { Row, type RowProps } from '../Row/Row';
import { Touchable } from '../Touchable/Touchable';
import { useTriggerLink } from './useTriggerLink';

interface LinkedDog {
  id: string;
  name: string;
}

interface TriggerLinkRowProps extends Pick<RowProps, 'title' | 'leading' | 'badge'> {
  fromDog: LinkedDog;
  toDog: LinkedDog;
  subtitle?: string;
}

/** A checkbox that saves or deletes one trigger link when it is pressed. */
export function TriggerLinkRow({ fromDog, toDog, ...rowProps }: TriggerLinkRowProps) {
  const { isLinked, isBusy, errorMessage, toggleLink } = useTriggerLink(fromDog.id, toDog.id);
  const checkIcon = (
    <Icon
      icon={isLinked ? CircleCheck : Circle}
      color={isLinked ? 'primary' : 'outline'}
      size={28}
    />
  );
  return (
    <View style={errorMessage ? styles.rowWithError : null}>
      <Touchable
        role="checkbox"
        aria-label={`${fromDog.name} reacts to ${toDog.name}`}
        accessibilityHint={rowProps.subtitle}
        aria-checked={isLinked}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={toggleLink}
      >
        <Row {...rowProps} trailing={checkIcon} />
      </Touchable>
      <ErrorBanner message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  rowWithError: { paddingBottom: GAP },
});
