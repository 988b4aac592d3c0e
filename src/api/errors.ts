import type { SerializedError } from "@reduxjs/toolkit";
import { isAxiosError } from "axios";

import type { ApiErrorBody, ErrorCode } from "./generated";
import { LIMITS } from "./limits.generated";

export type ApiErrorCode = ErrorCode | "network_error";

export type ApiError = Omit<ApiErrorBody, "code"> & { code: ApiErrorCode; status?: number };

/** The `error` of a query or mutation. */
export type RequestError = ApiError | SerializedError;

const ATTACHMENT_MEGABYTES = Math.round(LIMITS.attachmentBytes / 1024 / 1024);

const USER_MESSAGES: Record<ApiErrorCode, string> = {
  attachment_too_large: `Files can be up to ${ATTACHMENT_MEGABYTES} MB.`,
  attachment_type_not_allowed: "You can attach images, videos, PDFs, office documents and text.",
  challenge_expired: "That attempt has expired. Sign in again.",
  column_not_on_board: "That status is no longer on this board.",
  daily_limit_exceeded: "A day can’t have more than 24 hours.",
  duplicate_link: "Those issues are already linked.",
  forbidden: "Only its author can change that.",
  id_conflict: "That couldn’t be saved. Try again.",
  internal_error: "The server had a problem. Try again in a moment.",
  invalid_code: "That code isn’t right. Check it and try again.",
  invalid_credentials: "That email, username or password isn’t right.",
  invalid_password: "That password isn’t right.",
  network_error: "Can’t reach the server. Check your connection.",
  not_found: "It no longer exists, or you no longer have access to it.",
  parent_cycle: "An issue can’t be a sub-issue of its own sub-issue.",
  payload_too_large: "That’s too long to save. Shorten it and try again.",
  rate_limited: "Too many attempts. Wait a few minutes and try again.",
  self_link: "An issue can’t be linked to itself.",
  service_unavailable: "The server is unavailable. Try again in a moment.",
  storage_failed: "The server couldn’t store the file. Try again.",
  two_factor_already_enabled: "Two-step verification is already on.",
  two_factor_not_enabled: "Two-step verification is already off.",
  unauthorized: "Your session has ended. Sign in again.",
  validation_failed: "The server didn’t accept that value.",
};

function hasKnownCode(value: unknown): value is ApiError {
  if (typeof value !== "object" || value === null || !("code" in value)) return false;
  return typeof value.code === "string" && value.code in USER_MESSAGES;
}

/** The end of a session aborts every running request. */
function isAbortError(error: unknown): boolean {
  return (error as SerializedError | undefined)?.name === "AbortError";
}

/** Normalises anything that a request threw or returned as its error. */
export function toApiError(error: unknown): ApiError {
  if (isAbortError(error)) return { code: "unauthorized", message: "The request was aborted" };
  if (!isAxiosError(error)) {
    return hasKnownCode(error) ? error : { code: "internal_error", message: String(error) };
  }
  if (!error.response) return { code: "network_error", message: error.message };

  const { data, status } = error.response;
  if (hasKnownCode(data)) return { ...data, status };
  // A reverse proxy answered in place of the server.
  const code = status === 413 ? "payload_too_large" : "service_unavailable";
  return { code, message: error.message, status };
}

/** Returns the error in the user's words. */
export function describeError(error: unknown): string {
  return USER_MESSAGES[toApiError(error).code];
}
