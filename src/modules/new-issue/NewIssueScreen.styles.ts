import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  form: { gap: 12, paddingHorizontal: 12, paddingTop: 12 },
  title: { paddingHorizontal: 6, paddingVertical: 4 },
}));
