import {createContext} from 'react';

/** False while GitHub cannot be reached. Failed pictures load again when it can. */
export const OnlineContext = createContext(true);
