import {mapValues} from 'es-toolkit/object';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

import {type Colors, light} from './colors';

export const ColorsContext = createContext(light);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Makes a hook for a style sheet that is built once for each palette. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T,
): () => T {
  const sheets = new Map<Colors, T>();
  function sheetFor(colors: Colors): T {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  }
  return function useStyles(): T {
    return sheetFor(useColors());
  };
}

/** A text style for each colour, so that no text builds one as it renders. */
export const useTextColors = themedStyles(colors =>
  mapValues(colors, color => ({color})),
);
