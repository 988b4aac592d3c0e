import { FLOATING_BUTTON_CLEARANCE } from "@/components/FloatingButton";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
}));
