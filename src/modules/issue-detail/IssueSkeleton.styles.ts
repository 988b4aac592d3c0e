import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  skeleton: { paddingHorizontal: 16 },
  overview: { gap: 10, paddingTop: 16 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 12 },
  section: { gap: 12, marginTop: 24 },
}));
