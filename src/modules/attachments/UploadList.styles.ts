import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  list: { gap: 8 },
}));
