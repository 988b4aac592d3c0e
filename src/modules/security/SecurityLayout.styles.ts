import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  content: { gap: 16, paddingHorizontal: 20, paddingTop: 12 },
}));
