import { Dimensions } from 'react-native';

/** Call before rendering. The window keeps these dimensions for the rest of the test file. */
export function setWindow({ width, fontScale }: { width: number; fontScale: number }): void {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });
}
