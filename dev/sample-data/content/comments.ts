import { DEMO_LOGINS, type Username } from "../logins";
import { getSampleId } from "../sample-id";
import { DAY, HOUR } from "./durations";
import type { IssueKey } from "./types";

export interface SampleComment {
  author: Username;
  minutesAgo: number;
  /** The inner HTML of one paragraph, or null for a deleted comment. */
  html: string | null;
  isEdited?: boolean;
  reactions?: Record<string, Username[]>;
  replies?: SampleComment[];
}

function renderMention(username: Username): string {
  const { displayName } = DEMO_LOGINS[username];
  return `<span data-mention-id="${getSampleId("user", username)}">@${displayName}</span>`;
}

export const COMMENTS: Record<IssueKey, SampleComment[]> = {
  "OPS-42": [
    {
      author: "dev",
      minutesAgo: 2 * HOUR,
      html: `The spike lines up with the outage. ${renderMention("maya")} can you confirm?`,
      reactions: { "👀": ["maya", "lena"], "👍": ["priya"] },
      replies: [
        {
          author: "maya",
          minutesAgo: HOUR,
          html: "Confirmed. 14 customers were affected.",
          isEdited: true,
          reactions: { "🙏": ["dev", "priya", "lena"] },
        },
      ],
    },
    {
      author: "jonas",
      minutesAgo: 40,
      html: null,
      replies: [
        {
          author: "lena",
          minutesAgo: 20,
          html: "Refunds went out this morning.",
          reactions: { "🎉": ["dev", "priya", "jonas", "aiko"] },
        },
      ],
    },
    { author: "priya", minutesAgo: 5, html: "Support has a reply ready for anyone who writes in." },
  ],
  "OPS-37": [
    {
      author: "tomas",
      minutesAgo: 3 * DAY,
      html: `${renderMention("maya")} is four at once safe for the replica?`,
      replies: [
        {
          author: "maya",
          minutesAgo: 3 * DAY - HOUR,
          html: "Yes, it stayed under 30% load on staging.",
          reactions: { "👍": ["tomas", "lena"] },
        },
      ],
    },
  ],
  "OPS-35": [
    { author: "aiko", minutesAgo: 4 * DAY, html: "Three more customers asked about this today." },
    { author: "maya", minutesAgo: 2 * DAY, html: "I’m giving order mail a queue of its own." },
  ],
  "OPS-18": [
    {
      author: "priya",
      minutesAgo: 26 * DAY,
      html: "Last night’s export finished in six minutes. Thank you!",
      reactions: { "❤️": ["maya"] },
    },
  ],
  "OPS-44": [{ author: "tomas", minutesAgo: DAY, html: "A normal Monday peaks at about 300." }],
  "WEB-115": [
    {
      author: "aiko",
      minutesAgo: 2 * DAY,
      html: `${renderMention("jonas")} the gift note has the same problem.`,
    },
  ],
  "WEB-116": [
    {
      author: "priya",
      minutesAgo: DAY,
      html: "The second draft is much easier to scan.",
      reactions: { "🎉": ["aiko"] },
    },
  ],
  "APP-7": [{ author: "lena", minutesAgo: 6 * DAY, html: "Credit notes belong in the same list." }],
  "APP-31": [
    { author: "jonas", minutesAgo: DAY, html: "It also happens in the gift message field." },
  ],
};
