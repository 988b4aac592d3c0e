import { FLOATING_BUTTON_CLEARANCE } from "@/components/FloatingButton";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  content: { paddingTop: 2, paddingBottom: FLOATING_BUTTON_CLEARANCE },
}));
