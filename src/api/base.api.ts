import { createApi, retry, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import type { AxiosInstance, AxiosRequestConfig } from "axios";

import { toApiError, type ApiError } from "./errors";

export type RequestArguments = Omit<AxiosRequestConfig, "data"> & { body?: unknown };

/** Options of a mutation whose caller takes the result, so that the store does not keep it. */
export const UNTRACKED = { track: false };

const UNUSED_DATA_LIFETIME_SECONDS = 300;

const sendRequest: BaseQueryFn<RequestArguments, unknown, ApiError> = async (
  { body, ...config },
  { extra, signal },
) => {
  const { httpClient } = extra as { httpClient: AxiosInstance };
  try {
    const response = await httpClient.request({ signal, ...config, data: body });
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

function isTransientError({ code, status = 0 }: ApiError) {
  return code === "network_error" || status >= 500;
}

export const baseApi = createApi({
  baseQuery: retry(sendRequest, {
    retryCondition: (error, _arguments, { attempt, baseQueryApi }) =>
      baseQueryApi.type === "query" && attempt === 1 && isTransientError(toApiError(error)),
  }),
  tagTypes: ["CommentList", "Project", "Issue", "IssueList", "IssueCounts", "TimeEntryList"],
  // The default waits for every running request, so one upload would hold back all refetches.
  invalidationBehavior: "immediately",
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
