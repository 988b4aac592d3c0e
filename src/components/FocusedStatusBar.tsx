import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useContext } from "react";

import { ColorSchemeContext } from "@/styles/theme";

type FocusedStatusBarProps = { background: "header" | "surface" };

/** Sets the status bar's style while its screen is focused. Unfocused screens stay mounted. */
export function FocusedStatusBar({ background }: FocusedStatusBarProps) {
  const isFocused = useIsFocused();
  const isDarkTheme = useContext(ColorSchemeContext) === "dark";
  if (!isFocused) return null;
  return <StatusBar style={background === "header" || isDarkTheme ? "light" : "dark"} />;
}
