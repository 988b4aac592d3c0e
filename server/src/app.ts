import compression from "compression";
import express, { type Express } from "express";
import helmet from "helmet";
import type { Context } from "./context.js";
import { createErrorHandler } from "./http/error-handler.js";
import { ApiError } from "./http/errors.js";
import { createRequestLogger } from "./http/request-logger.js";
import { MAX_JSON_BODY_BYTES } from "./limits.js";
import { routes } from "./routes.js";

export function createApp(context: Context): Express {
  const app = express();
  app.set("trust proxy", context.config.trustedProxyCount);
  app.set("etag", false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use(compression());
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  app.use((_request, response, next) => {
    // Keeps tokens and issues out of the phone's HTTP cache, which outlives a sign-out.
    response.set("Cache-Control", "no-store");
    next();
  });

  for (const route of routes) {
    const { method, path } = route.definition;
    const expressPath = path.replace(/\{(\w+)\}/g, ":$1");
    app[method](expressPath, (request, response) =>
      route.handleRequest(context, request, response),
    );
  }

  app.use(({ method, path }) => {
    throw new ApiError("not_found", `No route matches ${method} ${path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
