import type { APIRequestContext } from "@playwright/test";

export type RequestOptions = NonNullable<Parameters<APIRequestContext["fetch"]>[1]>;

/** Returns the parsed response body. Throws unless the status is 2xx. */
export async function sendRequest<Body>(
  request: APIRequestContext,
  url: string,
  options: RequestOptions,
): Promise<Body> {
  const response = await request.fetch(url, options);
  const text = await response.text();
  if (!response.ok())
    throw new Error(`${options.method} ${url} returned ${response.status()}: ${text}`);
  return text ? JSON.parse(text) : (undefined as Body);
}
