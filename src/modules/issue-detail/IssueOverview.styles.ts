import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  overview: { paddingHorizontal: 16, paddingTop: 16, paddingBottom: 2 },
  reporter: { marginTop: 4, marginBottom: 12 },
}));
