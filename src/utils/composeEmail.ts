import { Linking } from "react-native";

import { showToast } from "./toast";

export function composeEmail(address: string) {
  Linking.openURL(`mailto:${address}`).catch(() =>
    showToast({ tone: "error", message: "There’s no mail app on this phone." }),
  );
}
