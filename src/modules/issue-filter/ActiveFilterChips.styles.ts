import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  bar: { flexGrow: 0, flexShrink: 0, marginTop: 6 },
  chips: { flexGrow: 1, alignItems: "center", gap: 8, paddingHorizontal: 16, paddingVertical: 6 },
  clear: { marginLeft: "auto", paddingLeft: 8 },
}));
