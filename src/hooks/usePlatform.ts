import { useContext } from 'react';
import { PlatformContext } from '../context/PlatformContext';
import type { AppPlatform } from '../platform/types';

export function usePlatform(): AppPlatform {
  const platform = useContext(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform requires a PlatformContext provider');
  }
  return platform;
}
