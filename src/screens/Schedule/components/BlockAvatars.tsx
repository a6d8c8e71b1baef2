import { View } from 'react-native';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import type { DogAppearance } from '../../../components/DogAvatar/DogFace';
import { blockAvatarsStyles as styles, SINGLE_AVATAR_SIZE } from '../ScheduleScreen.styles';

const PAIRED_AVATAR_SIZE = 22;

/** The first dog, or the first two in the same width. */
export function BlockAvatars({ dogs }: { dogs: DogAppearance[] }) {
  if (dogs.length === 1) {
    return <DogAvatar dog={dogs[0]} size={SINGLE_AVATAR_SIZE} />;
  }
  return (
    <View style={styles.pair}>
      <DogAvatar dog={dogs[0]} size={PAIRED_AVATAR_SIZE} />
      <View style={styles.second}>
        <DogAvatar dog={dogs[1]} size={PAIRED_AVATAR_SIZE} />
      </View>
    </View>
  );
}
