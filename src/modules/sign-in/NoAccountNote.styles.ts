import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  note: { alignItems: "center", gap: 2, marginTop: 12 },
  text: { textAlign: "center" },
}));
