import { createThemedStyles } from "@/styles/theme";

export const ACTION_WIDTH = 72;

export const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  actions: { flexDirection: "row" },
  action: { flex: 1, alignItems: "center", justifyContent: "center", gap: 4 },
  label: { textAlign: "center" },
}));
