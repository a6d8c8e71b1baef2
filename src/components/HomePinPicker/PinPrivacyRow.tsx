import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { DISTANCE_BAND_LABELS } from '../../utils/distanceBand';
import { Row } from '../Row/Row';

export function PinPrivacyRow() {
  return (
    <Row
      icon={ShieldCheck}
      title="Your pin stays private"
      subtitle={`Neighbors only ever see a rough distance, such as ${DISTANCE_BAND_LABELS['100to300']}.`}
    />
  );
}
