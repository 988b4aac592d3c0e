import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_700Bold_Italic } from "@expo-google-fonts/inter/700Bold_Italic";
import { Platform, StyleSheet } from "react-native";

export const fontAssets = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_700Bold_Italic,
};

/** Each weight is a family of its own: Android does not apply fontWeight to a loaded font. */
export const fonts = {
  regular: "Inter_400Regular",
  italic: "Inter_400Regular_Italic",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  boldItalic: "Inter_700Bold_Italic",
} satisfies Record<string, keyof typeof fontAssets>;

export const MONOSPACE_FONT = Platform.OS === "ios" ? "Menlo" : "monospace";

export const typography = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  screenTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  issueTitle: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  sheetTitle: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  headerTitle: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  option: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  optionMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  optionStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  chip: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18 },
  chipStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  metadata: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  metadataMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  metadataStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  pillMedium: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
});

export type TextVariant = keyof typeof typography;

/** The largest multiple of a font size that the system's text size setting can produce. */
export const MAX_FONT_SCALE = 2;

/** The limit for text in bars and badges, whose size is fixed. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
