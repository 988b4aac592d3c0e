import { Linking } from "react-native";

import { showToast } from "./toast";

const EXTERNAL_URL_PATTERN = /^(https?:\/\/|mailto:)\S/i;

/** True for the http, https and mailto URLs that rich text may link to. */
export function isExternalUrl(url: string): boolean {
  return EXTERNAL_URL_PATTERN.test(url);
}

/** Opens url in the system's browser or mail app. */
export async function openUrl(url: string): Promise<void> {
  try {
    // Android matches a scheme in lower case only.
    await Linking.openURL(url.replace(/^\w+:/, (scheme) => scheme.toLowerCase()));
  } catch {
    showToast({ message: "No app on this phone can open that.", tone: "error" });
  }
}
