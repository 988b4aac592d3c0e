import { z } from "zod";

const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  payload_too_large: 413,
  unauthorized: 401,
  not_found: 404,
  id_conflict: 409,
  rate_limited: 429,
  // A wrong password or code is not a 401, which clients answer by ending the session.
  invalid_credentials: 400,
  invalid_password: 400,
  invalid_code: 400,
  challenge_expired: 400,
  two_factor_already_enabled: 409,
  two_factor_not_enabled: 409,
  column_not_on_board: 400,
  parent_cycle: 400,
  self_link: 400,
  duplicate_link: 409,
  forbidden: 403,
  attachment_too_large: 413,
  attachment_type_not_allowed: 415,
  storage_failed: 507,
  daily_limit_exceeded: 400,
  service_unavailable: 503,
  internal_error: 500,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const apiErrorBodySchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: "ErrorCode" }),
    message: z.string(),
    remainingMinutes: z.int().optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: "ApiErrorBody" });

type ErrorDetails = Omit<z.infer<typeof apiErrorBodySchema>, "code" | "message">;

/** An error that is sent to the client. `message` is technical; clients translate `code`. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

/** Also for a record that exists outside the caller's projects, so that nothing reveals it. */
export function createNotFoundError(parameterName: string, value: string): ApiError {
  return new ApiError("not_found", `${parameterName} ${value} was not found`);
}

/** For a create whose client-generated `id` belongs to a different record. */
export function createIdConflictError(id: string): ApiError {
  return new ApiError("id_conflict", `id ${id} is already in use`);
}
