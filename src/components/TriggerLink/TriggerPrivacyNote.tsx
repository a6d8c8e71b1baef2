import Lock from 'lucide-react-native/icons/lock';
import { Note } from '../Note/Note';

export function TriggerPrivacyNote() {
  return (
    <Note
      icon={Lock}
      text="Neighbors never see your list. A marked dog’s household only sees “May bark” beside your dog, so they get a heads-up too."
    />
  );
}
