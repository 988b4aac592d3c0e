import { afterAll, describe, expect, it } from "vitest";
import { countStoredFiles, createTestAttachment, uploadFile } from "../support/attachments.js";
import {
  createTeamWithIssue,
  createTestIssue,
  createTestTeam,
  createTestUser,
  removeTestMember,
  type TestUser,
} from "../support/factories.js";
import { createImage } from "../support/media.js";
import { startTestServer } from "../support/test-server.js";
import { connectTestSocket } from "../support/test-socket.js";

const server = await startTestServer();
afterAll(server.close);

function buildImageHtml({ id }: { id: string }) {
  return `<img src="/attachments/${id}" />`;
}

async function listIssueAttachments(user: TestUser, issue: { id: string }) {
  return (await user.api.get(`/issues/${issue.id}`).expect(200)).body.attachments;
}

describe("an upload with issueId", () => {
  it("is listed on the issue for every member", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);

    const { id } = await createTestAttachment(user, { issueId: issue.id });

    expect(await listIssueAttachments(teammate, issue)).toMatchObject([{ id, issueId: issue.id }]);
  });

  it("sends issue:updated when it is added and when it is deleted", async () => {
    const { user, teammate, project, issue } = await createTeamWithIssue(server);
    const { events } = await connectTestSocket(server, teammate);

    const { id } = await createTestAttachment(user, { issueId: issue.id });
    await user.api.delete(`/attachments/${id}`).expect(204);

    const event = { name: "issue:updated", payload: { issueId: issue.id, projectId: project.id } };
    await expect.poll(() => events).toEqual([event, event]);
  });
});

describe("a description", () => {
  it("attaches the uploads that it references when the issue is created", async () => {
    const { user, project } = await createTestTeam(server);
    const upload = await createTestAttachment(user);

    const issue = await createTestIssue(user, project, { descriptionHtml: buildImageHtml(upload) });

    expect(issue.attachments).toMatchObject([{ id: upload.id }]);
  });

  it("attaches the uploads that it links to when it is edited", async () => {
    const { user, issue } = await createTeamWithIssue(server);
    const { id } = await createTestAttachment(user);
    const descriptionHtml = `<p><a href="/attachments/${id}">report.pdf</a></p>`;

    const { body } = await user.api.patch(`/issues/${issue.id}`).send({ descriptionHtml });

    expect(body).toMatchObject({ descriptionHtml, attachments: [{ id }] });
  });

  it("does not attach another user's upload", async () => {
    const { user, teammate, project } = await createTestTeam(server);
    const upload = await createTestAttachment(teammate);

    const issue = await createTestIssue(user, project, { descriptionHtml: buildImageHtml(upload) });

    expect(issue.attachments).toEqual([]);
  });

  it("does not take an attachment from another issue", async () => {
    const { user, project, issue } = await createTeamWithIssue(server);
    const attachment = await createTestAttachment(user, { issueId: issue.id });

    await createTestIssue(user, project, { descriptionHtml: buildImageHtml(attachment) });

    expect(await listIssueAttachments(user, issue)).toHaveLength(1);
  });

  it("can be saved after an attachment that it references was deleted", async () => {
    const { user, issue } = await createTeamWithIssue(server);
    const attachment = await createTestAttachment(user, { issueId: issue.id });
    await user.api.delete(`/attachments/${attachment.id}`).expect(204);

    await user.api
      .patch(`/issues/${issue.id}`)
      .send({ descriptionHtml: buildImageHtml(attachment) })
      .expect(200);
  });
});

describe("DELETE /attachments/{id}", () => {
  it("removes the original and the thumbnail from storage", async () => {
    const user = await createTestUser(server);
    const fileCount = await countStoredFiles(server);
    const { id } = await createTestAttachment(user, { content: await createImage() });

    await user.api.delete(`/attachments/${id}`).expect(204);

    expect(await countStoredFiles(server)).toBe(fileCount);
  });

  it("returns 403 to a member who is not the uploader", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const { id } = await createTestAttachment(user, { issueId: issue.id });

    await teammate.api.delete(`/attachments/${id}`).expect(403);
  });
});

describe("access to attachments", () => {
  it("refuses an upload to an issue of another project", async () => {
    const { outsider, issue } = await createTeamWithIssue(server);

    await uploadFile(outsider, { issueId: issue.id }).expect(404);
  });

  it.each(["get", "delete"] as const)(
    "refuses %s to a member of another project",
    async (method) => {
      const { user, outsider, issue } = await createTeamWithIssue(server);
      const { id } = await createTestAttachment(user, { issueId: issue.id });

      await outsider.api[method](`/attachments/${id}`).expect(404);
    },
  );

  it("hides an unattached upload from teammates", async () => {
    const { user, teammate } = await createTestTeam(server);
    const { id } = await createTestAttachment(user);

    await teammate.api.get(`/attachments/${id}`).expect(404);
  });

  it("ends for an uploader who was removed from the project", async () => {
    const { user, project, issue } = await createTeamWithIssue(server);
    const { id } = await createTestAttachment(user, { issueId: issue.id });
    await removeTestMember(server, project, user);

    await user.api.get(`/attachments/${id}`).expect(404);
  });
});
