import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  group: { gap: 8, marginBottom: 16 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
}));
