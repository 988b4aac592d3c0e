import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  header: { paddingHorizontal: 16 },
  content: { paddingHorizontal: 16 },
}));
