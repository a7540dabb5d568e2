import { Observable } from '../src/core/Observable';

/** Raising this count starts the app afresh, with the stand-ins as they are. */
export const launches = new Observable(1);
