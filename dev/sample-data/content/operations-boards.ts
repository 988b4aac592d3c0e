import type { SampleBoard } from "./types";

export const OPERATIONS_BOARDS: SampleBoard[] = [
{
projectKey: "OPS", name: "Platform", issuesByColumn: {
"To do": [
[42, "Invoice webhook retries charge customers twice", "Bug", "highest", "maya", "backend", "billing"],
[44, "Alert when the queue is over 500 jobs", "Task", "high", "dev", "backend"],
[45, "Show tax per line on credit notes", "Story", "medium", "priya", "billing"],
[47, "Review who can read the audit log", "Task", "low", "lena", "security"],
],
"In progress": [
[46, "Send an idempotency key", "Sub-task", "highest", "maya", "backend"],
[41, "Upgrade PostgreSQL on the replicas", "Task", "medium", "tomas", "database"],
[40, "Cache exchange rates for an hour", "Story", "low", "jonas", "performance"],
],
"In review": [
[37, "Move nightly exports to the job queue", "Story", "high", "maya", "backend"],
[39, "Rate-limit the public order lookup", "Task", "high", "lena", "security"],
],
"Done": [
[43, "Refund the affected customers", "Sub-task", "highest", "lena", "billing"],
[34, "Add a read replica for reports", "Task", "medium", "tomas", "database"],
[33, "Drop the unused sessions table", "Task", "lowest", "maya", "database"],
[31, "VAT is rounded twice on mixed baskets", "Bug", "high", "priya", "billing"],
[29, "Archive invoices older than seven years", "Task", "medium", "maya", "backend"],
[28, "Sign outgoing webhooks", "Story", "high", "lena", "security"],
[26, "Index orders by customer and date", "Task", "medium", "maya", "database"],
[25, "Reset retry_count after a manual replay", "Bug", "medium", "dev", "backend"],
[23, "Move the build cache to object storage", "Task", "low", "tomas", "infra"],
[22, "Let finance export payouts as CSV", "Story", "medium", "priya", "billing"],
[20, "Trace requests across the worker pool", "Story", "medium", "maya", "infra"],
[18, "Export job runs out of memory", "Bug", "high", "maya", "backend"],
[17, "Renew certificates automatically", "Task", "high", "tomas", "infra"],
[15, "Stock sync skips the last page", "Bug", "high", "dev", "backend"],
[14, "Redact card numbers from request logs", "Task", "highest", "maya", "security"],
[12, "Rehearse a restore from backup", "Task", "medium", "jonas", "database"],
[11, "Coupons for 100% off fail at payment", "Bug", "medium", "maya", "billing"],
[9, "Split the mailer into its own worker", "Story", "medium", "dev", "backend"],
[8, "Require hardware keys for production", "Task", "high", "lena", "security"],
[6, "Give support a read-only order view", "Story", "medium", "aiko", "support"],
[4, "Add a health check to the billing service", "Task", "medium", "maya", "backend"],
[3, "Pin the base images by digest", "Task", "low", "tomas", "infra"],
[1, "Set up the staging environment", "Task", "high", "dev", "infra"],
],
}},
{
projectKey: "OPS", name: "Incidents", issuesByColumn: {
"To do": [
[38, "Write the review of the provider outage", "Task", "medium", "dev", "support"],
[36, "Disk alerts fire twice on weekends", "Bug", "low", null, "infra"],
],
"In progress": [
[35, "Order emails arrive up to an hour late", "Bug", "high", "maya", "support"],
],
"In review": [
],
"Done": [
[32, "Search was down for 12 minutes", "Bug", "highest", "tomas", "infra"],
[30, "Label printer rejects Straße in addresses", "Bug", "high", "aiko", "support"],
[27, "Connection pool exhausted during the sale", "Bug", "highest", "maya", "database"],
[24, "Expired token stopped the carrier sync", "Bug", "high", "dev", "backend"],
[21, "Replica lag showed stale stock levels", "Bug", "high", "tomas", "database"],
[19, "Password reset mail landed in spam", "Bug", "medium", "jonas", "support"],
[16, "Bot traffic slowed the product pages", "Bug", "high", "lena", "security"],
[13, "Clock drift broke signed download links", "Bug", "medium", "maya", "infra"],
[10, "Payouts were a day late after the holiday", "Bug", "high", "priya", "billing"],
[7, "Log volume filled the worker's disk", "Bug", "medium", "tomas", "infra"],
[5, "CDN served an old price list", "Bug", "high", "jonas", "performance"],
[2, "Agree on an on-call rota", "Task", "medium", "dev", "support"],
],
}},
];
