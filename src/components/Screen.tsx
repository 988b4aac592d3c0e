import type { ReactNode } from "react";
import { View } from "react-native";

import { useStyles } from "./Screen.styles";

type ScreenProps = { background?: "background" | "surface"; children: ReactNode };

export function Screen({ background = "background", children }: ScreenProps) {
  return <View style={useStyles()[background]}>{children}</View>;
}
