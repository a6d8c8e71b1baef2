import { useContext } from 'react';
import { RuntimeContext } from '../context/RuntimeContext';
import type { Runtime } from '../runtime/createRuntime';

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeProvider');
  }
  return runtime;
}
