import { MIN_TARGET_SIZE } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  row: { justifyContent: "center" },
  target: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  targetBeforeButton: { paddingRight: MIN_TARGET_SIZE },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
  },
  // The title moves to a line of its own when less than its flexBasis is left for it.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 160, fontSize: 14 },
  // Relations differ in length, so without this the rows of one card would wrap differently.
  titleBelowRelation: { flexBasis: "100%" },
  trailing: { position: "absolute", right: 0 },
}));
