import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  draftBanner: { marginTop: 8, marginBottom: 4 },
}));
