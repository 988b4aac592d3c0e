import { sql } from "drizzle-orm";
import { afterAll, describe, expect, it } from "vitest";
import { createTestProject, createTestUser } from "../support/factories.js";
import { createTeamWithRequests, operations, sendRequest } from "../support/operations.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

/** These take no id and concern only the caller's own account. Every other one needs a request. */
const ACCOUNT_OPERATION_IDS = [
  "getCurrentUser",
  "changePassword",
  "setUpTwoFactor",
  "enableTwoFactor",
  "disableTwoFactor",
  "getNotificationPrefs",
  "updateNotificationPrefs",
];
const scopedOperations = operations.filter(
  ({ isPublic, operationId }) => !isPublic && !ACCOUNT_OPERATION_IDS.includes(operationId),
);
const isList = ({ method, path }: (typeof operations)[number]) =>
  method === "get" && !path.includes("{");

const { user, outsider, requests } = await createTeamWithRequests(server);
const otherOrganisationUser = await createTestUser(server);
await createTestProject(server, [otherOrganisationUser]);

async function dumpDatabase() {
  const { rows } = await server.database.execute(
    sql`select schema_to_xml('public', true, false, '')`,
  );
  return rows;
}

function extractIds({ text }: { text: string }): string[] {
  return text.match(/[0-9a-f]{8}-[0-9a-f-]{27}/g) ?? [];
}

describe("the requests of these tests", () => {
  it("cover every private route in openapi.json", () => {
    expect(Object.keys(requests).sort()).toEqual(
      scopedOperations.map(({ operationId }) => operationId).sort(),
    );
  });

  it.for(scopedOperations)("include a valid one for $operationId", async (operation) => {
    const team = await createTeamWithRequests(server);

    const { status } = await sendRequest(
      team.user,
      operation,
      team.requests[operation.operationId],
    );

    expect(status).toBeOneOf([200, 201, 204]);
  });
});

describe.each([
  ["another project", outsider],
  ["another organisation", otherOrganisationUser],
])("a user of %s", (_scope, caller) => {
  it.for(scopedOperations.filter((operation) => !isList(operation)))(
    "gets 404 from $operationId and changes nothing",
    async (operation) => {
      const expectedDump = await dumpDatabase();

      await sendRequest(caller, operation, requests[operation.operationId]).expect(404);

      expect(await dumpDatabase()).toEqual(expectedDump);
    },
  );

  it.for(scopedOperations.filter(isList))(
    "gets none of the member's records from $operationId",
    async (operation) => {
      const request = requests[operation.operationId];
      const memberIds = extractIds(await sendRequest(user, operation, request).expect(200));

      const callerIds = extractIds(await sendRequest(caller, operation, request).expect(200));

      expect(memberIds).not.toEqual([]);
      expect(callerIds.filter((id) => memberIds.includes(id))).toEqual([]);
    },
  );
});
