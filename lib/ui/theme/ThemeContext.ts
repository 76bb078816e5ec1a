import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { COLORS, type Colors, type ColorScheme } from "./colors";

export const ThemeContext = createContext<ColorScheme>("dark");

export function useColors(): Colors {
  return COLORS[useContext(ThemeContext)];
}

/** Builds a style sheet for each theme once, and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
    light: StyleSheet.create(buildStyles(COLORS.light)),
  };
  return function useStyles() {
    return sheets[useContext(ThemeContext)];
  };
}
