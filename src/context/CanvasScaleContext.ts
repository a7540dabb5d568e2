import { createContext } from 'react';

/** Screen dp for each dp of the interface's reference size. */
export const CanvasScaleContext = createContext(1);
