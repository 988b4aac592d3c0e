import { AxiosError } from "axios";

import { describeError, toApiError } from "@/api/errors";

const createAxiosError = (response) =>
  new AxiosError("Failed", undefined, undefined, undefined, response);

it.each([
  ["no response", undefined, "network_error"],
  [
    "the server's error body",
    { status: 404, data: { code: "not_found", message: "" } },
    "not_found",
  ],
  ["a proxy's 502 page", { status: 502, data: "<html>" }, "service_unavailable"],
  ["a proxy's 413 page", { status: 413, data: "<html>" }, "payload_too_large"],
])("maps %s to its code", (_description, response, expectedCode) => {
  expect(toApiError(createAxiosError(response)).code).toBe(expectedCode);
});

it("reports a request that the end of the session aborted as unauthorized", () => {
  expect(toApiError({ name: "AbortError", message: "Aborted" }).code).toBe("unauthorized");
});

it("never shows the server's technical message to the user", () => {
  const data = {
    code: "column_not_on_board",
    message: "columnId 4f1c does not belong to boardId 9a02",
  };

  expect(describeError(createAxiosError({ status: 400, data }))).toBe(
    "That status is no longer on this board.",
  );
});
