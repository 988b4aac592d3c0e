import { Fragment } from "react";
import { Text as NativeText } from "react-native";

import { findMatchRanges } from "@/utils/search";

import { useStyles } from "./HighlightedText.styles";
import { Text, type TextProps } from "./Text";

type HighlightedTextProps = Omit<TextProps, "children"> & { text: string; search?: string };

export function HighlightedText({ text, search = "", ...textProps }: HighlightedTextProps) {
  const styles = useStyles();
  const ranges = findMatchRanges(text, search);
  return (
    <Text {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          {/* NativeText inherits the size of the surrounding variant. */}
          <NativeText style={styles.match}>{text.slice(start, end)}</NativeText>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}
