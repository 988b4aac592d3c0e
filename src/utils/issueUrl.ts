/** Matches the end of the URL, so the scheme or the host before it may be any. */
const ISSUE_URL_PATTERN = /\/issues\/([a-z]+-\d+)\/?(?:[?#].*)?$/i;

export function createIssueUrl(issueKey: string): string {
  return `tessera://issues/${issueKey}`;
}

/** Returns the upper-case key that url names, or null if url is not an issue's link. */
export function parseIssueUrl(url: string): string | null {
  return ISSUE_URL_PATTERN.exec(url)?.[1]?.toUpperCase() ?? null;
}
