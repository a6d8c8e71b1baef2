import SunMoon from 'lucide-react-native/icons/sun-moon';
import { Row } from '../../../components/Row/Row';
import { Select } from '../../../components/Select/Select';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectAppearance } from '../../../redux/selectors/preferences';
import { appearanceChanged, type Appearance } from '../../../redux/slices/preferencesSlice';

const OPTIONS: { value: Appearance; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceRow() {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  const label = OPTIONS.find(option => option.value === appearance)?.label;
  return (
    <Select
      label="Appearance"
      value={appearance}
      options={OPTIONS}
      onChange={value => dispatch(appearanceChanged(value))}
    >
      <Row icon={SunMoon} title="Appearance" value={label} hasChevron />
    </Select>
  );
}
