import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  form: { gap: 16, paddingHorizontal: 20, paddingTop: 20 },
  cards: { gap: 12, padding: 12 },
}));
