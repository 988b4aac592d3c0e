import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  intro: { flexDirection: "row", alignItems: "flex-start", gap: 14, marginBottom: 4 },
  tile: { padding: 12, borderRadius: radii.button },
  text: { flex: 1, gap: 3 },
}));
