import type { UserSummary } from "@/api/generated";
import type { CommentBody } from "@/store/comments/commentDrafts.slice";
import { foldText, type TextRange } from "@/utils/search";

/** The "@pri" that ends at the caret. `term` is the part after the at sign. */
type MentionQuery = TextRange & { term: string };

/** A new body, and the position of the caret after the change that produced it. */
type BodyChange = { body: CommentBody; caretIndex: number };

/** An at sign inside an email address or a URL starts no query. A term may contain spaces. */
const MENTION_QUERY_PATTERN = /(?<![\w./+\u00c0-\u024f-])[@＠]((?!\s)[^@＠\n]{0,40})$/;

/** Replaces a range of the text. Mentions after it move, and those that it cuts become text. */
export function replaceRange(
  { text, mentions }: CommentBody,
  { start, end }: TextRange,
  replacement: string,
): CommentBody {
  const offset = replacement.length - (end - start);
  return {
    text: text.slice(0, start) + replacement + text.slice(end),
    mentions: mentions.flatMap((mention) => {
      if (mention.end <= start) return mention;
      if (mention.start < end) return [];
      return { ...mention, start: mention.start + offset, end: mention.end + offset };
    }),
  };
}

/**
 * Derives the edit that turned body.text into nextText, since an input reports only its whole text.
 * Where repeated text allows several edits, the one that ends at selectionEnd is taken.
 */
export function applyTextChange(
  body: CommentBody,
  nextText: string,
  selectionEnd: number,
): BodyChange {
  const { text } = body;
  const maxLength = Math.min(text.length, nextText.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && text[prefixLength] === nextText[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    suffixLength < maxLength &&
    text.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }

  if (prefixLength + suffixLength > maxLength) {
    const minSuffixLength = maxLength - prefixLength;
    suffixLength = Math.min(suffixLength, Math.max(minSuffixLength, text.length - selectionEnd));
    prefixLength = maxLength - suffixLength;
  }

  const caretIndex = nextText.length - suffixLength;
  const range = { start: prefixLength, end: text.length - suffixLength };
  return { body: replaceRange(body, range, nextText.slice(prefixLength, caretIndex)), caretIndex };
}

export function findMentionQuery(body: CommentBody, caretIndex: number): MentionQuery | null {
  const match = MENTION_QUERY_PATTERN.exec(body.text.slice(0, caretIndex));
  if (!match || body.mentions.some(({ start, end }) => start <= match.index && match.index < end)) {
    return null;
  }
  return { start: match.index, end: match.index + match[0].length, term: match[1] ?? "" };
}

/** Replaces the query with the member's name and a space. */
export function insertMention(
  body: CommentBody,
  query: TextRange,
  member: UserSummary,
): BodyChange {
  const label = `@${member.displayName}`;
  const mention = { userId: member.id, start: query.start, end: query.start + label.length };
  const end = body.text[query.end] === " " ? query.end + 1 : query.end;
  const { text, mentions } = replaceRange(body, { start: query.start, end }, `${label} `);
  return {
    body: { text, mentions: [...mentions, mention].sort((a, b) => a.start - b.start) },
    caretIndex: mention.end + 1,
  };
}

function foldName(name: string) {
  return foldText(name)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");
}

/** Ranks members whose name starts with term, then a later word or the username, then the rest. */
export function findMatchingMembers(members: UserSummary[], term: string): UserSummary[] {
  const foldedTerm = foldName(term);
  const tiers: UserSummary[][] = [[], [], []];
  for (const member of members) {
    const names = foldName(`${member.displayName}\n${member.username}`);
    if (names.startsWith(foldedTerm)) tiers[0]?.push(member);
    else if (names.replace("\n", " ").includes(` ${foldedTerm}`)) tiers[1]?.push(member);
    else if (names.includes(foldedTerm)) tiers[2]?.push(member);
  }
  return tiers.flat();
}
