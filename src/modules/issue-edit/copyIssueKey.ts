import { setStringAsync } from "expo-clipboard";

import { showToast } from "@/utils/toast";

export async function copyIssueKey(issueKey: string) {
  await setStringAsync(issueKey);
  showToast({ message: `${issueKey} copied` });
}
