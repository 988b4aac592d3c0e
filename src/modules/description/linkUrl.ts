import { isExternalUrl } from "@/utils/openUrl";

const EMAIL_PATTERN = /^[^\s@/:]+@[^\s@/:]+\.[^\s@/:]+$/;
const SCHEMELESS_URL_PATTERN = /^[^\s@/:.]+(\.[^\s@/:.]+)+(:\d+)?([/?#]\S*)?$/;

/** Returns the URL for a typed web or email address, or undefined if text is neither. */
export function parseLinkUrl(text: string): string | undefined {
  const address = text.trim();
  if (isExternalUrl(address)) return address.replaceAll(" ", "%20");
  if (EMAIL_PATTERN.test(address)) return `mailto:${address}`;
  return SCHEMELESS_URL_PATTERN.test(address) ? `https://${address}` : undefined;
}
