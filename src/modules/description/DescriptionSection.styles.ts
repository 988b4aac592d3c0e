import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  header: { paddingHorizontal: 16, paddingTop: 18, paddingBottom: 4 },
  content: { paddingHorizontal: 16 },
}));
