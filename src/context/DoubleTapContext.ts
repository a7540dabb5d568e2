import { createContext, use } from 'react';

import { DoubleTapGuard } from '../core/DoubleTapGuard';

/** The default guard is told of no touches, so outside the app's navigation nothing is blocked. */
export const DoubleTapContext = createContext(new DoubleTapGuard());

export const useDoubleTapGuard = () => use(DoubleTapContext);
