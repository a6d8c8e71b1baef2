import type { Coat } from '../types/api';

interface CoatColors {
  furColor: string;
  earColor: string;
  muzzleColor: string;
  backgroundColor: string;
  patchColor?: string;
}

export const COATS: Record<Coat, CoatColors> = {
  golden: {
    furColor: '#E9B064',
    earColor: '#C9833A',
    muzzleColor: '#FBE8C8',
    backgroundColor: '#FEF3C7',
  },
  brown: {
    furColor: '#9A6440',
    earColor: '#6B4026',
    muzzleColor: '#E6C7A3',
    backgroundColor: '#FFE4D6',
  },
  black: {
    furColor: '#475060',
    earColor: '#2B313C',
    muzzleColor: '#D9B48A',
    backgroundColor: '#DBEAFE',
  },
  white: {
    furColor: '#FFFFFF',
    earColor: '#E4D5C3',
    muzzleColor: '#F3EADF',
    backgroundColor: '#E4DDFB',
  },
  gray: {
    furColor: '#9AA5B4',
    earColor: '#667285',
    muzzleColor: '#F1F5F9',
    backgroundColor: '#CFF4EE',
  },
  patched: {
    furColor: '#FFFFFF',
    earColor: '#8A5632',
    muzzleColor: '#F3EADF',
    backgroundColor: '#FCE0EC',
    patchColor: '#C9925C',
  },
};
