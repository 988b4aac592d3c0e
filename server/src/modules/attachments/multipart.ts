import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer, { MulterError } from "multer";
import type { Context } from "../../context.js";
import { ApiError } from "../../http/errors.js";
import { parseInput } from "../../http/validation.js";
import { LIMITS } from "../../limits.js";
import { fileNameSchema, uploadFieldsSchema } from "./attachments.schemas.js";
import { reportStorageError, type StagedObject } from "./storage.js";

const MULTIPART_LIMITS = { fileSize: LIMITS.attachmentBytes, fields: 10, fieldSize: 1024 };

export interface Upload {
  id: string;
  issueId?: string;
  fileName: string;
  stagedObject: StagedObject;
}

/** Streams the request's `file` part to the original of `stagedObject`, and validates the rest. */
export async function receiveUpload(
  context: Context,
  request: Request,
  response: Response,
  stagedObject: StagedObject,
): Promise<Upload> {
  const parseMultipart = multer({
    storage: multer.diskStorage({
      destination: (_request, _file, callback) => callback(null, stagedObject.directory),
      filename: (_request, _file, callback) => callback(null, "original"),
    }),
    limits: MULTIPART_LIMITS,
    defParamCharset: "utf8",
    // The name is only displayed and never becomes a path, so it may contain a slash.
    preservePath: true,
  }).single("file");
  await promisify(parseMultipart)(request, response).catch((error: Error) => {
    throw toUploadError(context, error);
  });

  if (!request.file) throw new ApiError("validation_failed", "body.file: is required");
  const fileName = decodeFileName(request.file.originalname);
  return {
    ...parseInput(uploadFieldsSchema, request.body, "body"),
    fileName: parseInput(fileNameSchema, fileName, "body.file.filename"),
    stagedObject,
  };
}

function toUploadError(context: Context, error: Error): ApiError {
  if (error instanceof MulterError && error.code === "LIMIT_FILE_SIZE") {
    return new ApiError("attachment_too_large", `file exceeds ${LIMITS.attachmentBytes} bytes`);
  }
  if ("syscall" in error) return reportStorageError(context, error);
  return new ApiError("validation_failed", `Malformed multipart body: ${error.message}`);
}

/** React Native's FormData percent-encodes file names. Other clients send them as they are. */
function decodeFileName(fileName: string): string {
  try {
    return decodeURIComponent(fileName);
  } catch {
    return fileName;
  }
}
