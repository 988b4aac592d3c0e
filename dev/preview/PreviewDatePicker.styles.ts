import { createThemedStyles } from "@/styles/theme";

const COLUMN_WIDTH = "14.28%";

export const useStyles = createThemedStyles((colors) => ({
  calendar: { marginHorizontal: -12 },
  header: { flexDirection: "row", alignItems: "center", paddingLeft: 12 },
  title: { flex: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  weekday: { width: COLUMN_WIDTH, alignItems: "center", paddingVertical: 8 },
  cell: { width: COLUMN_WIDTH, height: 44, alignItems: "center", justifyContent: "center" },
  day: { width: 40, height: 40, borderRadius: 20, alignItems: "center", justifyContent: "center" },
  today: { backgroundColor: colors.primarySoft },
  selectedDay: { backgroundColor: colors.primaryFill },
}));
