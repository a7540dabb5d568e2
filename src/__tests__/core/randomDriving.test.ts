import * as fc from 'fast-check';

import { scenario } from './randomDriving/scenarios';
import { play } from './randomDriving/Simulation';

/** For a long run: `DRIVING_RUNS=100000 npx jest --selectProjects Android -- randomDriving`. */
const RUNS = Number(process.env.DRIVING_RUNS ?? 200);

test(
  'in random driving, only stops go unasked, no older value follows a newer one, and the screen is true',
  () => fc.assert(fc.asyncProperty(scenario, play), { seed: 1, numRuns: RUNS }),
  60_000 + RUNS * 100,
);
