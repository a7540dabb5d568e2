import * as fc from 'fast-check';

/** Checks a property, given as its arbitraries and then its body, on the same cases every time. */
export const holds = (numRuns, ...property) =>
  fc.assert(fc.property(...property), { seed: 1, numRuns });

/** Text strung together from `pieces`. */
export const textOf = (pieces, maxLength) =>
  fc.string({ unit: fc.constantFrom(...pieces), maxLength, size: 'max' });
