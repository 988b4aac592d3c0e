import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  header: { paddingHorizontal: 16, paddingTop: 18, paddingBottom: 8 },
  content: { gap: 8, paddingHorizontal: 16 },
}));
