/** Numbers from 0 up to 1, the same on every run with the same seed. */
export function seededRandom(seed: number): () => number {
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Sensor noise within ±`size`, mostly near 0. */
export function seededNoise(seed: number): (size: number) => number {
  const random = seededRandom(seed);
  return (size) => (random() - random()) * size;
}
