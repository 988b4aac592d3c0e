import { makeMutable } from "react-native-reanimated";

/** The height that the visible toast occupies above the tab bar, or 0 without a toast. */
export const toastClearance = makeMutable(0);
