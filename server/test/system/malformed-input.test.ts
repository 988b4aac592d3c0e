import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it } from "vitest";
import { encodeCursor } from "../../src/http/pagination.js";
import { LIMITS } from "../../src/limits.js";
import { postComment } from "../support/comments.js";
import {
  createTeamWithRequests,
  operations,
  sendRequest,
  type RequestParts,
} from "../support/operations.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

const { user, issue, attachment, requests } = await createTeamWithRequests(server);
const signedQuery = new URL(attachment.url, server.url).searchParams;

/** Each passes validation, so that a replaced value is the only malformed one. */
const baseRequests: Record<string, RequestParts> = {
  ...requests,
  login: { body: { identifier: "unknown", password: "wrong" } },
  verifyTwoFactorCode: { body: { challengeId: randomUUID(), code: "000000" } },
  changePassword: { body: { currentPassword: "wrong", newPassword: "long enough" } },
  disableTwoFactor: { body: { password: "wrong", code: "000000" } },
  getAttachmentContent: { params: { id: attachment.id }, query: Object.fromEntries(signedQuery) },
};

const MALFORMED_TEXTS = [
  ...["", "a\0b", "'\\%", "1e400", "-1", "2027-02-30", "0000-01-01"],
  encodeCursor(["2027-02-30T00:00:00.000Z", randomUUID()]),
];
const MALFORMED_JSON_VALUES = [...MALFORMED_TEXTS, "\ud800", null, true, 2 ** 31, [null], {}];

/** Returns the `name=value` pairs for which the server answered 5xx. */
async function findServerErrors(
  operation: (typeof operations)[number],
  part: "query" | "body",
  names: string[],
  values: unknown[],
) {
  const baseRequest = baseRequests[operation.operationId];
  const failures = [];
  for (const name of names) {
    for (const value of values) {
      const request = { ...baseRequest, [part]: { ...baseRequest?.[part], [name]: value } };
      const { status } = await sendRequest(user, operation, request);
      if (status >= 500) failures.push(`${name}=${JSON.stringify(value)}`);
    }
  }
  return failures;
}

describe("a malformed value", () => {
  it.for(operations.filter(({ queryParameters }) => queryParameters.length > 0))(
    "in any query parameter of $operationId gives no 5xx",
    async (operation) => {
      const values = [...MALFORMED_TEXTS, ["a", "b"]];

      expect(await findServerErrors(operation, "query", operation.queryParameters, values)).toEqual(
        [],
      );
    },
  );

  it.for(operations.filter(({ hasJsonBody }) => hasJsonBody))(
    "in any body field of $operationId gives no 5xx",
    async (operation) => {
      expect(
        await findServerErrors(operation, "body", operation.bodyFields, MALFORMED_JSON_VALUES),
      ).toEqual([]);
    },
  );
});

describe("a comment with too many attachments", () => {
  it("gives 400 with the field and the limit", async () => {
    const attachmentIds = Array.from({ length: LIMITS.attachmentsPerComment + 1 }, () =>
      randomUUID(),
    );

    const { body } = await postComment(user, issue, { attachmentIds }).expect(400);

    expect(body.message).toMatch(
      new RegExp(`^body.attachmentIds: .*${LIMITS.attachmentsPerComment}`),
    );
  });
});
