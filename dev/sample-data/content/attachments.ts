import type { Username } from "../logins";
import { drawAreaChart, drawComparisonChart } from "../media/charts";
import { createPdf } from "../media/pdf";
import { HOUR } from "./durations";
import type { IssueKey } from "./types";

export interface SampleAttachment {
  fileName: string;
  source: { svg: string } | { bytes: Buffer } | { mediaFileName: string };
  uploader: Username;
  issueKey: IssueKey;
  /** Identifies the comment that holds the attachment. Without it, the issue holds it. */
  commentMinutesAgo?: number;
}

const REFUND_LINES = Array.from(
  { length: 14 },
  (_, index) => `Invoice ${20418 + index * 3}: EUR ${24 + ((index * 37) % 90)}.90`,
);

export const ATTACHMENTS: SampleAttachment[] = [
  {
    fileName: "retry-graph.png",
    source: { svg: drawAreaChart([20, 22, 19, 28, 74, 66, 34, 24, 22]) },
    uploader: "dev",
    issueKey: "OPS-42",
  },
  {
    fileName: "refund-list.pdf",
    source: { bytes: createPdf("Customers to refund", REFUND_LINES) },
    uploader: "maya",
    issueKey: "OPS-42",
  },
  {
    fileName: "provider-timeouts.png",
    source: { svg: drawAreaChart([18, 22, 19, 30, 76, 68, 36, 25, 23]) },
    uploader: "dev",
    issueKey: "OPS-42",
    commentMinutesAgo: 2 * HOUR,
  },
  {
    fileName: "retry-replay.mp4",
    source: { mediaFileName: "retry-replay.mp4" },
    uploader: "dev",
    issueKey: "OPS-42",
    commentMinutesAgo: 2 * HOUR,
  },
  {
    fileName: "export-durations.png",
    source: { svg: drawComparisonChart([72, 80, 76, 86], [30, 24, 26, 21]) },
    uploader: "maya",
    issueKey: "OPS-37",
  },
  {
    fileName: "rollout-plan.pdf",
    source: {
      bytes: createPdf("Export queue rollout", [
        "1. Run both exporters on staging for a week.",
        "2. Move the ten largest customers.",
        "3. Move everyone else and remove the cron job.",
      ]),
    },
    uploader: "maya",
    issueKey: "OPS-37",
  },
];
