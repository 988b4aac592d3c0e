import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  total: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  selector: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.field,
    backgroundColor: colors.headerField,
  },
  week: { flex: 1, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  backHint: { flexDirection: "row", alignItems: "center", gap: 4 },
}));
