const HTTP_URL_PATTERN = /^https?:\/\/[^\s/?#]+(\/[^\s?#]*)?$/;

/** Validates the value of EXPO_PUBLIC_API_URL. */
export function requireApiUrl(value: string | undefined): string {
  const apiUrl = value?.trim() ?? "";
  if (!HTTP_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's base URL, such as https://tessera.example.com; received "${apiUrl}"`,
    );
  }
  return apiUrl;
}
