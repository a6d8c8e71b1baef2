import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Row } from '../Row/Row';

export function PinPrivacyRow() {
  return (
    <Row
      icon={ShieldCheck}
      title="Your pin stays private"
      subtitle="Neighbors only ever see a rough distance, such as 100–300 m."
    />
  );
}
