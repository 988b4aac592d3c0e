import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import type { z } from "zod";
import { LIMITS } from "../limits.js";
import { eventPayloadSchemas } from "../realtime/events.js";
import { apiErrorBodySchema } from "./errors.js";
import type { Route, RouteDefinition } from "./route.js";

export function createOpenApiDocument(routes: Route[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "accessToken", { type: "http", scheme: "bearer" });
  for (const route of routes) registry.registerPath(describeRoute(route));

  const definitions = [...registry.definitions, ...Object.values(eventPayloadSchemas)];
  return new OpenApiGeneratorV31(definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Tessera API", version: "1.0.0" },
    "x-limits": LIMITS,
  });
}

function describeRoute({ definition, isPublic }: Route): RouteConfig {
  const { operationId, summary, method, path, params, query, body, openApi } = definition;
  return {
    operationId,
    summary,
    method,
    path,
    security: isPublic ? [] : [{ accessToken: [] }],
    request: { params, query, body: body && { required: true, content: describeJson(body) } },
    ...openApi,
    responses: {
      ...(openApi?.responses ?? describeSuccessResponses(definition)),
      default: { description: "Error", content: describeJson(apiErrorBodySchema) },
    },
  };
}

function describeSuccessResponses({
  response,
  isCreate,
}: RouteDefinition): RouteConfig["responses"] {
  if (!response) return { 204: { description: "No content" } };
  const content = describeJson(response);
  if (!isCreate) return { 200: { description: "OK", content } };
  return {
    200: { description: "The record that an earlier request with this id created", content },
    201: { description: "Created", content },
  };
}

function describeJson(schema: z.ZodType) {
  return { "application/json": { schema } };
}
