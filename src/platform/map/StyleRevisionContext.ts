import { createContext } from 'react';

/** The number of styles that the enclosing map has finished loading. */
export const StyleRevisionContext = createContext(0);
