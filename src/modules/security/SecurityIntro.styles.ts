import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  intro: { flexDirection: "row", alignItems: "flex-start", gap: 12, marginBottom: 4 },
  tile: { padding: 9, borderRadius: radii.field },
  text: { flex: 1, gap: 3 },
}));
