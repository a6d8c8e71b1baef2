import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Footnote } from '../../../components/Footnote/Footnote';
import { Icon } from '../../../components/Icon/Icon';
import { Select } from '../../../components/Select/Select';
import { Text } from '../../../components/Text/Text';
import { createFieldStyles } from '../../../components/TextField/TextField.styles';
import { REACTIVITY_LEVELS } from '../../../constants/reactivity';
import { useStyles } from '../../../hooks/useTheme';
import { RANGE_LABEL } from '../../../utils/distanceBand';
import type { DogFormValues } from '../../../utils/dogForm';

const OPTIONS = (['low', 'medium', 'high'] as const).map(value => {
  const { label, description } = REACTIVITY_LEVELS[value];
  return { value, label: `${label} · ${description}` };
});

export function ReactivityField({ control }: { control: Control<DogFormValues> }) {
  const styles = useStyles(createFieldStyles);
  const { field } = useController({ control, name: 'reactivity' });
  const { label, description } = REACTIVITY_LEVELS[field.value];
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text variant="label">Reactivity</Text>
      </View>
      <Select label="Reactivity" value={field.value} options={OPTIONS} onChange={field.onChange}>
        <View style={[styles.box, styles.boxPadding]}>
          <Text style={styles.input}>
            {label}
            <Text variant="detail" color="textMuted">{` · ${description}`}</Text>
          </Text>
          <Icon icon={ChevronDown} />
        </View>
      </Select>
      <Footnote>
        {field.value === 'high'
          ? `While this dog is out, every neighbor within ${RANGE_LABEL} is warned before letting theirs out.`
          : `Choose High to warn every neighbor within ${RANGE_LABEL} while this dog is out.`}
      </Footnote>
    </View>
  );
}
