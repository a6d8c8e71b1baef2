import { createContext } from 'react';
import type { AppPlatform } from '../platform/types';

export const PlatformContext = createContext<AppPlatform | null>(null);
