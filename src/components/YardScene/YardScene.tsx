import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { DogFace } from '../DogAvatar/DogFace';

const DAY_PALETTE = {
  sky: '#D1FAE5',
  halo: '#F0F5D0',
  sun: '#FCD34D',
  cloud: '#FFFFFF',
  nearBush: '#6EE7B7',
  farBush: '#A7F3D0',
  wall: '#FFF7E8',
  rail: '#E3EFE9',
  fence: '#FFFFFF',
  lawn: '#10B981',
};
const NIGHT_PALETTE: typeof DAY_PALETTE = {
  sky: '#0B3B2D',
  halo: '#24513D',
  sun: '#FEF3C7',
  cloud: '#24513D',
  nearBush: '#066649',
  farBush: '#0A523D',
  wall: '#55665B',
  rail: '#6F8A7C',
  fence: '#B5CCC0',
  lawn: '#047857',
};
const FENCE_PATH = Array.from(
  { length: 16 },
  (_, index) => `M${5 + index * 21.5} 200v-54l8.5-9 8.5 9v54z`,
).join('');

/** One dog at the fence while its neighbor waits at the window. */
export function YardScene() {
  const palette = useTheme().isDark ? NIGHT_PALETTE : DAY_PALETTE;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 350 210">
        <Rect width={350} height={210} fill={palette.sky} />
        <Circle cx={58} cy={48} r={34} fill={palette.halo} />
        <Circle cx={58} cy={48} r={20} fill={palette.sun} />
        <Path d="M128 46a11 11 0 0 1 9-16 15 15 0 0 1 28 2 7 7 0 0 1 0 14z" fill={palette.cloud} />
        <Circle cx={16} cy={140} r={42} fill={palette.nearBush} />
        <Circle cx={166} cy={140} r={38} fill={palette.farBush} />
        <Circle cx={346} cy={112} r={40} fill={palette.nearBush} />
        <Rect x={288} y={26} width={14} height={30} rx={2} fill="#065F46" />
        <Rect x={204} y={66} width={114} height={120} fill={palette.wall} />
        <Path
          d="M196 68l65-46 65 46z"
          fill="#047857"
          stroke="#047857"
          strokeWidth={7}
          strokeLinejoin="round"
        />
        <Rect x={233} y={79} width={56} height={50} rx={10} fill="#FDE68A" />
        <G transform="translate(233 80) scale(0.56)">
          <DogFace earShape="pointed" coat="black" />
        </G>
        <Rect x={228} y={125} width={66} height={6} rx={3} fill="#047857" />
        <G transform="translate(52 52) scale(1.08)">
          <DogFace earShape="floppy" coat="golden" />
        </G>
        <Rect y={150} width={350} height={60} fill={palette.nearBush} />
        <Rect y={158} width={350} height={8} fill={palette.rail} />
        <Path d={FENCE_PATH} fill={palette.fence} />
        <Rect x={69} y={134} width={19} height={19} rx={9} fill="#E9B064" />
        <Rect x={124} y={134} width={19} height={19} rx={9} fill="#E9B064" />
        <Path d="M0 192c60-14 120-6 175-2s120-10 175-4v24H0z" fill={palette.lawn} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 350 / 210, overflow: 'hidden', borderRadius: RADIUS.card },
});
