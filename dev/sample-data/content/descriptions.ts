import { getSampleId } from "../sample-id";
import type { IssueKey } from "./types";

function getAttachmentPath(fileName: string): string {
  return `/attachments/${getSampleId("attachment", fileName)}`;
}

function renderList(tag: "ul" | "ol", items: string[]): string {
  return `<${tag}>${items.map((item) => `<li><p>${item}</p></li>`).join("")}</${tag}>`;
}

/** Each description is a list of HTML blocks, in the form that the editor emits. */
export const DESCRIPTIONS: Record<IssueKey, string[]> = {
  "OPS-42": [
    '<p>When the provider times out, we retry <strong>without an idempotency key</strong>, so the charge is made again. See the <a href="https://example.com/incidents/provider-outage">incident notes</a>.</p>',
  ],
  "OPS-37": [
    "<p>The nightly exports run in one <code>cron</code> process, so <strong>one slow customer delays everyone</strong>. Give each export a job of its own.</p>",
    "<h3>Plan</h3>",
    "<ul><li><p>Queue one job per customer</p>",
    renderList("ul", [
      "At most four at once",
      "Three attempts, counted in <code>retry_count</code>",
    ]),
    "</li><li><p>Stream rows instead of loading them</p></li></ul>",
    "<p>Run time on staging, before and after:</p>",
    `<img src="${getAttachmentPath("export-durations.png")}" />`,
    `<p>The steps are in <a href="${getAttachmentPath("rollout-plan.pdf")}">rollout-plan.pdf</a>, and the limits in the <a href="https://example.com/handbook/job-queue">queue handbook</a>.</p>`,
  ],
  "OPS-4": ["<p>Answer <code>GET /health</code> only once the database is reachable.</p>"],
  "OPS-18": [
    "<p>The export holds every order in memory and is killed at about <strong>900,000 rows</strong>. Read them through a cursor.</p>",
  ],
  "OPS-29": [
    "<p>Move them to cold storage on the first of each month.</p>",
    "<blockquote><p>Finance must still be able to fetch one within a working day.</p></blockquote>",
  ],
  "OPS-35": [
    "<p>Since the sale, confirmations wait behind the newsletter in the same queue.</p>",
    renderList("ul", ["Median delay: <strong>22 minutes</strong>", "31 customers have written in"]),
  ],
  "OPS-36": ["<p>The weekday and weekend schedules overlap, so both people on call are paged.</p>"],
  "OPS-38": [
    "<p>Keep it blameless and under two pages.</p>",
    renderList("ol", ["Timeline", "What customers saw", "What we will change"]),
  ],
  "OPS-39": ["<p>Allow ten lookups a minute per address, then answer <code>429</code>.</p>"],
  "OPS-40": ["<p>We ask for the same rates on every basket view, and they change once a day.</p>"],
  "OPS-41": ["<p>One replica at a time, outside shop hours. The primary follows next month.</p>"],
  "OPS-43": ["<p>Refund the second charge on all 14 invoices and send each customer a note.</p>"],
  "OPS-44": [
    "<p>Page whoever is on call when the backlog stays over 500 for <strong>five minutes</strong>.</p>",
  ],
  "OPS-45": ["<p>Business customers need the rate and amount on each line to reclaim the tax.</p>"],
  "OPS-46": ["<p>Send the invoice id as <code>Idempotency-Key</code> on every attempt.</p>"],
  "OPS-47": ["<p>List everyone with access, and remove those who have not used it this year.</p>"],
  "WEB-109": [
    "<p>Show up to six products after the second letter.</p>",
    renderList("ul", [
      "Answer within <strong>100 ms</strong>",
      "Forgive one typo",
      "Leave out what is sold out",
    ]),
  ],
  "WEB-110": ["<p>Legal has approved the English text. Use the formal <em>Sie</em>.</p>"],
  "WEB-112": [
    "<p>They answer <code>200</code> with an empty page, so search engines keep them.</p>",
  ],
  "WEB-113": ["<p>Start in report-only mode, and enforce it after a quiet week.</p>"],
  "WEB-114": ["<p>An address of only spaces passes the check and shows the thank-you page.</p>"],
  "WEB-115": ["<p>Neither Escape nor Tab leaves the dialog once the table has focus.</p>"],
  "WEB-116": ["<p>Lead with the delivery date. It is what most people write to support about.</p>"],
  "WEB-117": ["<p>Show them side by side, and highlight the rows that differ.</p>"],
  "WEB-118": [
    "<p>The staging keys are <strong>90 days old</strong>.</p>",
    renderList("ol", [
      "Publish the new key beside the old one",
      "Switch <code>SIGNING_KEY_ID</code>",
      "Remove the old key after 24 hours",
    ]),
  ],
  "WEB-119": ["<p>The photos are ready. The page goes live together with the newsletter.</p>"],
  "WEB-120": ["<p>Add a product in one tab: the other shows the old count until it reloads.</p>"],
  "APP-7": [
    "<p>Customers ask support for old invoices about <strong>40 times a week</strong>.</p>",
    renderList("ul", [
      "List them under Account, newest first",
      "Open each as a PDF that can be shared",
    ]),
  ],
  "APP-24": ["<p>Offer it after a successful payment. We keep only the provider’s token.</p>"],
  "APP-26": [
    "<p>Ask for the password, explain what we must keep, and allow 14 days to undo it.</p>",
  ],
  "APP-28": ["<p>It takes 3.4 seconds on a mid-range phone. Half of that is the catalogue.</p>"],
  "APP-30": ["<p>Show the map for the last ten stops, with an arrival time that updates.</p>"],
  "APP-31": [
    "<p>On small phones the keyboard covers <strong>Pay now</strong>.</p>",
    renderList("ol", ["Open the basket", "Tap the voucher field", "Try to scroll to the button"]),
  ],
  "APP-33": ["<p>Slots are sent in UTC with no zone, so they are an hour off in summer.</p>"],
  "APP-34": ["<p>One tap puts a past order back in the basket and flags what is sold out.</p>"],
  "APP-35": ["<p>It should go back one step. Instead the address and payment are lost.</p>"],
};
