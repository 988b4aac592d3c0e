import type { Request, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";

/** Logs no header, query string or body, because they hold tokens, signatures and users' text. */
export function createRequestLogger(logger: Logger) {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, path, ip }: Request) => ({ method, path, ip }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      // For a 5xx, pino-http makes up an error. The error handler logs the real one.
      err: () => undefined,
    },
  });
}
