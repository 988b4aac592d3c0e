import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { ColorName } from "@/styles/colors";
import { useColors } from "@/styles/theme";
import { MAX_FONT_SCALE, typography, type TextVariant } from "@/styles/typography";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits one width, for counts and durations. */
  isTabular?: boolean;
};

export function Text({ variant = "body", color = "text", isTabular, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...props}
    />
  );
}
