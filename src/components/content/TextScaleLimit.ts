import {createContext} from 'react';

/**
 * The largest system text scale that `AppText` follows. An area that cannot
 * grow or scroll far lowers it, so that its messages stay whole.
 */
export const TextScaleLimit = createContext(2);
