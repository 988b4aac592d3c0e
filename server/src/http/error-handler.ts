import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { isDatabaseUnavailable } from "../database/errors.js";
import { MAX_JSON_BODY_BYTES } from "../limits.js";
import { ApiError } from "./errors.js";

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    // Express closes the connection, which is all that a partly sent response allows.
    if (response.headersSent) return next(error);

    const { status, code, message, details } = toApiError(error);
    if (status >= 500) logger.error({ error, method: request.method, path: request.path }, message);
    if (details.retryAfterSeconds) response.set("Retry-After", String(details.retryAfterSeconds));
    response.status(status).json({ code, message, ...details });
  };
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) {
    return new ApiError("service_unavailable", "The database is unavailable");
  }
  if (!isClientError(error)) return new ApiError("internal_error", "Internal server error");
  if (error.status === 413) {
    return new ApiError("payload_too_large", `body exceeds ${MAX_JSON_BODY_BYTES} bytes`);
  }
  return new ApiError("validation_failed", `Malformed request: ${error.message}`);
}

/** Express and its body parser mark malformed requests with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    "status" in error &&
    typeof error.status === "number" &&
    error.status < 500
  );
}
