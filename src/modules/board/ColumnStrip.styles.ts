import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  // The margins cancel the header's padding, so that the tabs scroll to the screen's edges.
  strip: { flexGrow: 0, marginHorizontal: -16, marginVertical: -5 },
  tabs: { flexDirection: "row", gap: 2, paddingHorizontal: 16 },
}));
