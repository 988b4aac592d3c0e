import { setStringAsync } from "expo-clipboard";

import { showToast } from "./toast";

/** Copies text and confirms it with "<subject> copied". */
export async function copyText(text: string, subject = text) {
  await setStringAsync(text);
  showToast({ message: `${subject} copied` });
}
