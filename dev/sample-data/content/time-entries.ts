import type { ProjectKey } from "./projects";

type TimeEntryRow = [weekdayIndex: number, projectKey: ProjectKey, minutes: number, note?: string];

/** Maya's entries, indexed by weeks before the current one. weekdayIndex 0 is Monday. */
export const TIME_ENTRIES_BY_WEEK: TimeEntryRow[][] = [
  [
    [0, "OPS", 240, "Tracing the double charges"],
    [0, "WEB", 120, "Search suggestions"],
    [0, "APP", 90, "Checkout keyboard"],
    [1, "OPS", 90, "Incident call"],
    [1, "WEB", 180, "Search suggestions"],
    [2, "OPS", 300, "Export queue"],
    [2, "APP", 120, "Invoice list"],
    [3, "OPS", 120, "Webhook retries"],
    [3, "WEB", 75, "Key rotation plan"],
    [4, "OPS", 210, "Idempotency keys"],
    [4, "APP", 60],
  ],
  [
    [0, "OPS", 270, "Export queue"],
    [0, "WEB", 150, "Code review"],
    [1, "OPS", 180, "Late order emails"],
    [1, "APP", 210, "Shipping notifications"],
    [2, "OPS", 330, "Provider outage"],
    [2, "WEB", 60, "Planning"],
    [2, "APP", 45],
    [3, "WEB", 255, "Reviews endpoint"],
    [3, "OPS", 135, "Invoice archive"],
    [4, "APP", 165, "Gift card totals"],
    [4, "OPS", 90, "On-call handover"],
  ],
  [
    [0, "OPS", 360, "Connection pool limits"],
    [1, "WEB", 195, "Session expiry"],
    [1, "OPS", 180, "Order indexes"],
    [2, "APP", 240, "Keychain storage"],
    [2, "WEB", 120, "Sitemap"],
    [3, "OPS", 285, "Request tracing"],
    [4, "OPS", 150],
  ],
];
