import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  name: { flexShrink: 1 },
}));
