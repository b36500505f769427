import { useEffect, useState } from 'react';

/** Returns false until the caller's first frame is drawn, so that it can defer expensive children. */
export function useIsAfterFirstFrame(): boolean {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsAfterFirstFrame(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isAfterFirstFrame;
}
