import type { RequestArguments } from "./base.api";
import type { ApiError } from "./errors";
import { LIMITS } from "./limits.generated";

type Page<Item> = { items: Item[]; nextCursor: string | null };
type Reply = { data?: unknown; error?: ApiError };

/** Follows nextCursor to the end of a list. Returns what an endpoint's queryFn returns. */
export async function fetchAllPages<Item>(
  sendRequest: (request: RequestArguments) => Reply | PromiseLike<Reply>,
  url: string,
  params: Record<string, string> = {},
): Promise<{ data: Item[] } | { error: ApiError }> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const pageParams = { ...params, limit: LIMITS.pageSize, cursor };
    const { data, error } = await sendRequest({ url, params: pageParams });
    if (error) return { error };
    const page = data as Page<Item>;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { data: items };
}
