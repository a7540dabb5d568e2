import { useEffect, useState } from 'react';

/**
 * Counts the frames since a component mounted, up to `limit`, so that it can draw itself in stages.
 * A deferred value would not do: React starts that render again at every move of a finger.
 */
export function useFramesSinceMount(limit: number): number {
  const [frames, setFrames] = useState(0);
  useEffect(() => {
    if (frames >= limit) return;
    const request = requestAnimationFrame(() => setFrames(frames + 1));
    return () => cancelAnimationFrame(request);
  }, [frames, limit]);
  return frames;
}
