import { Linking } from "react-native";

import { showToast } from "./toast";

const EXTERNAL_URL_PATTERN = /^(https?:\/\/|mailto:)\S/i;

/** True for the http, https and mailto URLs that rich text may link to. */
export function isExternalUrl(url: string): boolean {
  return EXTERNAL_URL_PATTERN.test(url);
}

/** Opens url in the app that handles its scheme. Shows failureMessage if there is none. */
export async function openUrl(
  url: string,
  failureMessage = "No app on this phone can open that.",
): Promise<void> {
  try {
    // Android matches a scheme in lower case only.
    await Linking.openURL(url.replace(/^\w+:/, (scheme) => scheme.toLowerCase()));
  } catch {
    showToast({ message: failureMessage, tone: "error" });
  }
}

export function composeEmail(address: string): Promise<void> {
  return openUrl(`mailto:${address}`, "There’s no mail app on this phone.");
}
