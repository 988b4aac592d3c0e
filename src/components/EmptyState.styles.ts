import { MIN_TARGET_SIZE } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 32,
    paddingTop: 32,
    paddingBottom: 120,
  },
  illustration: { flexDirection: "row", alignItems: "center", gap: 7, marginBottom: 24 },
  tile: { width: 76, height: 76, alignItems: "center", justifyContent: "center", borderRadius: 22 },
  sideTile: { width: 32, height: 44, borderRadius: 11, backgroundColor: colors.border },
  leftTile: { transform: [{ rotate: "-10deg" }] },
  rightTile: { transform: [{ rotate: "10deg" }] },
  text: { maxWidth: "100%", textAlign: "center" },
  message: { marginTop: 8, lineHeight: 22 },
  action: { minHeight: MIN_TARGET_SIZE, marginTop: 22 },
}));
