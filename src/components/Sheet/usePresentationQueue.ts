import { createContext, useContext, useLayoutEffect, useState } from 'react';

/** Longer than the fade with which a Modal is dismissed. */
const DISMISSAL_DURATION_MS = 400;

/** The callbacks that present the open sheets, oldest first. */
type PresentationQueue = (() => void)[];

export const PresentationQueueContext = createContext<PresentationQueue>([]);

/**
 * Holds a sheet back until those that opened before it are gone. iOS silently drops a Modal that
 * opens beside another, as one from a link or a late server response can. A Modal inside another
 * does present, so each sheet provides nestedQueue to its content.
 */
export function usePresentationQueue() {
  const queue = useContext(PresentationQueueContext);
  const [nestedQueue] = useState<PresentationQueue>([]);
  const [isPresented, setIsPresented] = useState(false);

  useLayoutEffect(() => {
    const presentSheet = () => setIsPresented(true);
    queue.push(presentSheet);
    if (queue.length === 1) {
      presentSheet();
    }
    return () => {
      queue.splice(queue.indexOf(presentSheet), 1);
      if (queue.length > 0) {
        setTimeout(() => queue.at(0)?.(), DISMISSAL_DURATION_MS);
      }
    };
  }, [queue]);

  return { isPresented, nestedQueue };
}
