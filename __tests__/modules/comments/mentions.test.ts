import fc from "fast-check";

import {
  applyTextChange,
  findMatchingMembers,
  findMentionQuery,
  insertMention,
} from "@/modules/comments/mentions";

import {
  bodyArbitrary,
  createBody,
  PROPERTY_OPTIONS,
  textArbitrary,
} from "../../support/commentBodies";

const firstPat = { userId: "pat-1", label: "@Pat O'Brien" };
const secondPat = { userId: "pat-2", label: "@Pat O'Brien" };

const createMember = (displayName, username) => ({ id: username, displayName, username });
const listMentions = ({ text, mentions }) =>
  mentions.map(({ userId, start, end }) => ({ userId, label: text.slice(start, end) }));

describe("applyTextChange", () => {
  it("moves a mention when text is typed before it", () => {
    const { body } = applyTextChange(createBody([firstPat]), "Hi @Pat O'Brien", 0);

    expect(body).toEqual(createBody(["Hi ", firstPat]));
  });

  it("turns a mention into text when a character of it is deleted", () => {
    const { body } = applyTextChange(createBody([firstPat]), "@Pat O'Brie", 12);

    expect(body.mentions).toEqual([]);
  });

  it.each([
    ["first", 13, secondPat],
    ["second", 26, firstPat],
  ])("keeps the other namesake when the %s is deleted", (_name, selectionEnd, expectedMention) => {
    const namesakes = createBody([firstPat, " ", secondPat, " "]);

    const { body } = applyTextChange(namesakes, "@Pat O'Brien ", selectionEnd);

    expect(listMentions(body)).toEqual([expectedMention]);
  });

  it("keeps every mention when any text is inserted outside them", () => {
    fc.assert(
      fc.property(bodyArbitrary, textArbitrary, fc.nat(), (body, insertedText, position) => {
        const index = position % (body.text.length + 1);
        fc.pre(body.mentions.every(({ start, end }) => index <= start || index >= end));
        const nextText = body.text.slice(0, index) + insertedText + body.text.slice(index);

        const change = applyTextChange(body, nextText, index);

        expect(listMentions(change.body)).toEqual(listMentions(body));
        expect(change.caretIndex).toBe(index + insertedText.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("never attaches a user to other text, whatever the edit and the reported selection", () => {
    const editArbitrary = fc.tuple(fc.nat(60), fc.nat(20), textArbitrary, fc.nat(80));
    fc.assert(
      fc.property(
        bodyArbitrary,
        editArbitrary,
        (body, [start, length, replacement, selectionEnd]) => {
          const nextText =
            body.text.slice(0, start) + replacement + body.text.slice(start + length);

          const { body: nextBody } = applyTextChange(body, nextText, selectionEnd);

          expect(nextBody.text).toBe(nextText);
          expect(listMentions(body)).toEqual(expect.arrayContaining(listMentions(nextBody)));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe("findMentionQuery", () => {
  it.each([
    ["@", ""],
    ["Thanks (@pri", "pri"],
    ["one\n@Priya Sh", "Priya Sh"],
    ["確認して＠田中", "田中"],
    ["pat@example", undefined],
    ["josé@", undefined],
    ["https://example.com/@pat", undefined],
    ["meet @ noon", undefined],
    ["@pri\nnext", undefined],
  ])("finds in %j the term %j", (text, expectedTerm) => {
    expect(findMentionQuery({ text, mentions: [] }, text.length)?.term).toBe(expectedTerm);
  });

  it("finds no query in a mention that has been picked", () => {
    expect(findMentionQuery(createBody([firstPat]), 12)).toBeNull();
  });
});

describe("insertMention", () => {
  it("replaces the query in the middle of a text and puts the caret after one space", () => {
    const body = createBody(["Hi @pa and ", secondPat]);

    const change = insertMention(
      body,
      findMentionQuery(body, 6),
      createMember("Pat O'Brien", "pat-1"),
    );

    expect(change).toEqual({
      body: createBody(["Hi ", firstPat, " and ", secondPat]),
      caretIndex: 16,
    });
  });
});

describe("findMatchingMembers", () => {
  const members = [
    createMember("Capri Jones", "cj"),
    createMember("Jonas Prim", "jonas"),
    createMember("Pat O'Brien", "pob"),
    createMember("Priya Shah", "priya"),
    createMember("Tomás Rivera", "tr"),
    createMember("田中愛子", "aiko"),
  ];

  it.each([
    ["pri", ["priya", "jonas", "cj"]],
    ["o’b", ["pob"]],
    ["TOMAS", ["tr"]],
    ["愛子", ["aiko"]],
    ["aik", ["aiko"]],
    ["priya shah is", []],
  ])("ranks the members for %s", (term, expectedUsernames) => {
    expect(findMatchingMembers(members, term).map(({ username }) => username)).toEqual(
      expectedUsernames,
    );
  });
});
