import { createContext, use } from 'react';
import type { StyleSheet } from 'react-native';
import { type Colours, palettes, type Scheme } from './colours';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = () => use(SchemeContext);

export const useColours = () => palettes[useScheme()];

/** Builds a style sheet once for each scheme, and returns a hook that gives the current one. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colours: Colours) => T) {
  const sheets = { light: build(palettes.light), dark: build(palettes.dark) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
