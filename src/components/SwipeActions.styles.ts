import { createThemedStyles } from "@/styles/theme";

export const ACTION_WIDTH = 72;

export const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  // Keeps the end of a swipe from counting as a press on the row.
  revealedRow: { pointerEvents: "box-only" },
  actions: { flexDirection: "row" },
  action: { flex: 1, alignItems: "center", justifyContent: "center", gap: 4 },
}));
