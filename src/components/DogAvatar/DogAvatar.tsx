import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { COATS } from '../../constants/coats';
import { DogFace, type DogAppearance } from './DogFace';

interface DogAvatarProps {
  dog: DogAppearance;
  size?: number;
}

export const DogAvatar = memo(({ dog, size = 46 }: DogAvatarProps) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={COATS[dog.coat].backgroundColor} />
      <G transform="translate(6 6) scale(0.88)">
        <DogFace earShape={dog.earShape} coat={dog.coat} />
      </G>
    </Svg>
  </View>
));
