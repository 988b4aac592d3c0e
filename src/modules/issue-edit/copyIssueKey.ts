import { setStringAsync } from "expo-clipboard";

import { createIssueUrl } from "@/utils/issueUrl";
import { showToast } from "@/utils/toast";

export async function copyIssueKey(issueKey: string) {
  await setStringAsync(issueKey);
  showToast({ message: `${issueKey} copied` });
}

export async function copyIssueUrl(issueKey: string) {
  await setStringAsync(createIssueUrl(issueKey));
  showToast({ message: `Link to ${issueKey} copied` });
}
