import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  banner: { flexDirection: "row", alignItems: "center", gap: 8 },
  strip: { minHeight: 36, paddingHorizontal: 20, paddingVertical: 8 },
  card: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: radii.field },
  text: { flex: 1 },
  stripText: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  message: { flexShrink: 1 },
}));
