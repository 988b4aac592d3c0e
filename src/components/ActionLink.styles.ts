import { MIN_TARGET_SIZE } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  // The negative margin cancels the padding: the target is large, and the layout sees only the text.
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: "center", padding: 12, margin: -12 },
  disabled: { opacity: 0.4 },
}));
