import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  content: { flex: 1 },
}));
