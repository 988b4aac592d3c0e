import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  fields: { gap: 12 },
  note: { maxHeight: 120 },
}));
