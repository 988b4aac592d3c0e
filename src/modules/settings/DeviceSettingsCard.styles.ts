import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  themeRow: { paddingHorizontal: 14, paddingVertical: 8 },
}));
