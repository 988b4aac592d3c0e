import { copyText } from "@/utils/clipboard";
import { createIssueUrl } from "@/utils/issueUrl";

export async function copyIssueKey(issueKey: string) {
  await copyText(issueKey);
}

export async function copyIssueUrl(issueKey: string) {
  await copyText(createIssueUrl(issueKey), `Link to ${issueKey}`);
}
