import { createContext } from 'react';

/** Opens Run's exact-value strip for the slider with this item id. */
export const ExactValueContext = createContext<(itemId: string) => void>(() => {});
