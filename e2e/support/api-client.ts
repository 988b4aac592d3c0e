import { randomUUID } from "node:crypto";

import type { APIRequestContext } from "@playwright/test";

import type { Attachment, Issue, IssuePage, Project } from "@/api/generated";
import { sendRequest, type RequestOptions } from "./send-request";
import { createSession, type Login } from "./session";

export type ApiClient = Awaited<ReturnType<typeof createApiClient>>;

export type TestFile = { name: string; mimeType: string; buffer: Buffer };

/** Calls the server directly as login, so it keeps working while a device is offline. */
export async function createApiClient(request: APIRequestContext, apiUrl: string, login: Login) {
  const { accessToken, user } = await createSession(request, apiUrl, login);

  function send<Body>(method: string, path: string, options?: RequestOptions) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return sendRequest<Body>(request, `${apiUrl}${path}`, { method, headers, ...options });
  }

  return {
    user,
    get: <Body>(path: string, params?: RequestOptions["params"]) =>
      send<Body>("GET", path, { params }),
    post: <Body>(path: string, data?: object) => send<Body>("POST", path, { data }),
    put: <Body>(path: string, data?: object) => send<Body>("PUT", path, { data }),
    patch: <Body>(path: string, data: object) => send<Body>("PATCH", path, { data }),
    delete: <Body>(path: string) => send<Body>("DELETE", path),

    async getIssue(key: string): Promise<Issue> {
      const { items } = await send<IssuePage>("GET", "/issues", { params: { search: key } });
      if (!items[0]) throw new Error(`Issue ${key} is not visible to ${login.username}`);
      return send<Issue>("GET", `/issues/${items[0].id}`);
    },

    async getProject(key: string): Promise<Project> {
      const { items } = await send<{ items: Project[] }>("GET", "/projects");
      const project = items.find((item) => item.key === key);
      if (!project) throw new Error(`Project ${key} is not visible to ${login.username}`);
      return project;
    },

    uploadAttachment(file: TestFile, issueId?: string): Promise<Attachment> {
      const multipart = { id: randomUUID(), ...(issueId && { issueId }), file };
      return send<Attachment>("POST", "/attachments", { multipart });
    },
  };
}
