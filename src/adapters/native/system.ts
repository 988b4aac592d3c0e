import { Appearance, Linking } from "react-native";

import type { SystemAdapter } from "@/adapters/types";

export const system: SystemAdapter = {
  setColorScheme: (preference) =>
    Appearance.setColorScheme(preference === "system" ? "unspecified" : preference),
  openSettings: () => Linking.openSettings(),
};
