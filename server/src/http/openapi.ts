import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { LIMITS } from "../limits.js";
import { eventPayloadSchemas } from "../realtime/events.js";
import { apiErrorBodySchema } from "./errors.js";
import type { Route, RouteDefinition } from "./route.js";

export function createOpenApiDocument(routes: Route[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "accessToken", { type: "http", scheme: "bearer" });
  for (const route of routes) registry.registerPath(describeRoute(route));
  registry.registerPath(describeSocket());

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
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

/** OpenAPI has no notation for sockets, so the events are given as the upgrade's response. */
function describeSocket(): RouteConfig {
  const eventSchemas = Object.entries(eventPayloadSchemas).map(([name, payload]) =>
    z.object({ name: z.literal(name), payload }),
  );
  const content = describeJson(z.union(eventSchemas).meta({ id: "RealtimeEvent" }));
  return {
    operationId: "openSocket",
    summary: "Open a Socket.IO connection, with the access token as auth.token",
    method: "get",
    path: "/socket.io/",
    security: [],
    responses: { 101: { description: "The events that the connection receives", content } },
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
