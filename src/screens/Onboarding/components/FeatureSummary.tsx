import BellRing from 'lucide-react-native/icons/bell-ring';
import DoorOpen from 'lucide-react-native/icons/door-open';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { ListCard } from '../../../components/ListCard/ListCard';
import { Row } from '../../../components/Row/Row';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';

export function FeatureSummary() {
  return (
    <>
      <SectionHeader title="How Yardlight works" />
      <ListCard>
        <Row icon={PawPrint} title="See who’s out" subtitle="Before you open the door" />
        <Row icon={DoorOpen} title="Tap when yours is out" subtitle="Neighbors know at once" />
        <Row icon={BellRing} title="Or wait for your turn" subtitle="We tell you when it’s clear" />
      </ListCard>
    </>
  );
}
