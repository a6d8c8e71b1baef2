import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { COATS } from '../../constants/coats';
import type { Coat, EarShape } from '../../types/api';

const FEATURE_COLOR = '#171B22';
const EAR_PATHS: Record<EarShape, string> = {
  floppy: 'M37 26C24 22 13 34 13 52c0 10 5 16 10 15 7-1 7-14 9-23 1-7 7-13 5-18z',
  pointed: 'M25 48C20 36 19 21 23 13c1-2 3-2 5-1 8 4 15 11 19 19z',
  folded: 'M41 27c-7-6-19-5-25 2-2 3 2 15 7 20 2 2 4 1 5-1 3-8 7-15 13-21z',
};

export interface DogAppearance {
  earShape: EarShape;
  coat: Coat;
}

/** Draws a dog's head in a 100 × 100 SVG coordinate space. */
export function DogFace({ earShape, coat }: DogAppearance) {
  const { furColor, earColor, muzzleColor, patchColor } = COATS[coat];
  const ears = (
    <G fill={earColor}>
      <Path d={EAR_PATHS[earShape]} />
      <Path d={EAR_PATHS[earShape]} transform="matrix(-1 0 0 1 100 0)" />
    </G>
  );
  const areEarsBehindHead = earShape === 'pointed';
  return (
    <>
      {areEarsBehindHead && ears}
      <Path
        d="M50 24c16 0 26 11 27 27 1 19-10 32-27 32S22 70 23 51c1-16 11-27 27-27z"
        fill={furColor}
      />
      {patchColor ? <Ellipse cx={61} cy={46} rx={10} ry={12} fill={patchColor} /> : null}
      <Path
        d="M50 40c3 0 3 10 7 14 5 4 9 7 9 14 0 9-7 15-16 15s-16-6-16-15c0-7 4-10 9-14 4-4 4-14 7-14z"
        fill={muzzleColor}
      />
      {!areEarsBehindHead && ears}
      <Circle cx={39.5} cy={48} r={3.6} fill={FEATURE_COLOR} />
      <Circle cx={60.5} cy={48} r={3.6} fill={FEATURE_COLOR} />
      <Circle cx={40.7} cy={46.7} r={1.2} fill="#FFFFFF" />
      <Circle cx={61.7} cy={46.7} r={1.2} fill="#FFFFFF" />
      <Path d="M46 71l4-2 4 2v4a4 4 0 0 1-8 0z" fill="#F4798B" />
      <Path d="M44 60c0-4 12-4 12 0 0 3-4 5.5-6 5.5S44 63 44 60z" fill={FEATURE_COLOR} />
      <Path
        d="M50 65v3c-1 4-7 4-9 1M50 68c1 4 7 4 9 1"
        fill="none"
        stroke={FEATURE_COLOR}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </>
  );
}
