import { TAB_BAR_HEIGHT } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

/** The labels extend slightly into the inset, which is taller than the home indicator. */
export function getTabBarHeight(bottomInset: number): number {
  return TAB_BAR_HEIGHT + Math.max(bottomInset - 6, 4);
}

export const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Tabs are nearly equal, but a long label can widen its tab on a narrow phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "18%",
    height: TAB_BAR_HEIGHT,
    alignItems: "center",
    gap: 2,
    paddingTop: 7,
  },
  icon: {
    width: 52,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surface,
    borderRadius: 15,
  },
  focusedIcon: { backgroundColor: colors.primarySoft },
  badge: { top: -3, left: 30 },
}));
