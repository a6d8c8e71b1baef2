import { createContext } from 'react';
import type { Runtime } from '../runtime/createRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);
