import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { StyleProp, ViewStyle } from "react-native";

import { Banner } from "./Banner";

type ConflictBannerProps = { onView: () => void; style?: StyleProp<ViewStyle> };

/** Warns in an open editor that its field has changed on the server. It has no margin. */
export function ConflictBanner({ onView, style }: ConflictBannerProps) {
  return (
    <Banner
      variant="card"
      icon={TriangleAlert}
      title="Changed by someone else"
      message="Saving replaces their version."
      action={{ label: "View", onPress: onView }}
      style={style}
    />
  );
}
