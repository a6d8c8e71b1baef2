import Lock from 'lucide-react-native/icons/lock';
import { Footnote } from '../Footnote/Footnote';

export function TriggerPrivacyNote() {
  return (
    <Footnote icon={Lock}>
      Neighbors never see your list. A marked dog’s household only sees “May bark” beside your dog,
      so they get a heads-up too.
    </Footnote>
  );
}
