import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  fill: { flex: 1 },
  uploadScroller: { flexGrow: 0, maxHeight: 170 },
  uploads: { paddingHorizontal: 16, paddingVertical: 8 },
}));
