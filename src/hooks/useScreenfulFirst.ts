import { useDeferredValue } from 'react';

/** More cards than the tallest phone shows. */
const SCREENFUL = 16;

/** How many of a slot's cards to draw: a screenful as it opens, and the rest just after. */
export const useScreenfulFirst = (): number => useDeferredValue(Infinity, SCREENFUL);
