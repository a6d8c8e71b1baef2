import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import type { Runtime } from '../runtime/createRuntime';
import { PlatformContext } from './PlatformContext';
import { RuntimeContext } from './RuntimeContext';

/** Provides the runtime, its platform and its store. */
export function RuntimeProvider({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>) {
  return (
    <RuntimeContext value={runtime}>
      <PlatformContext value={runtime.platform}>
        <Provider store={runtime.store}>{children}</Provider>
      </PlatformContext>
    </RuntimeContext>
  );
}
