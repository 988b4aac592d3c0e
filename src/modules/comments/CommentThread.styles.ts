import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  thread: { flex: 1 },
  content: { paddingBottom: 12 },
  heading: { paddingHorizontal: 16 },
}));
