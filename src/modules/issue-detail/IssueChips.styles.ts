import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
}));
