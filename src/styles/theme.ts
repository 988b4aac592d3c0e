import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { darkColors, lightColors, type Colors } from "./colors";

type ColorScheme = "light" | "dark";
export type ThemePreference = ColorScheme | "system";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useColors(): Colors {
  return useContext(ColorSchemeContext) === "dark" ? darkColors : lightColors;
}

/** Builds a style sheet for each colour scheme, and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
