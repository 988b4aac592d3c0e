import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  header: { paddingHorizontal: 16 },
  content: { gap: 8, paddingHorizontal: 16 },
}));
