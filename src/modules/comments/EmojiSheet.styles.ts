import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  heading: { minHeight: 0, paddingHorizontal: 0, paddingTop: 8, paddingBottom: 2 },
}));
