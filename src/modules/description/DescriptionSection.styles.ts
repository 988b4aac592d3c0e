import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  inset: { paddingHorizontal: 16 },
}));
