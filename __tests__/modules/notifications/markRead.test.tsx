import { act, fireEvent, screen } from "@testing-library/react-native";

import { IssueDetailScreen } from "@/modules/issue-detail/IssueDetailScreen";

import { createNotification, getUnreadBadge } from "../../support/accountScreens";
import { createIssue } from "../../support/factories";
import { createDeferredReply, httpError } from "../../support/mockServer";
import { NOTIFICATION_PAGE_SIZE } from "../../support/notificationRoutes";
import { advanceTime, createTestDevice, launchApp } from "../../support/renderApp";
import { openTab, pressButton } from "../../support/userActions";

async function openNotifications(unreadCount) {
  const device = await createTestDevice({ issues: [createIssue(1)] });
  device.data.notifications = Array.from({ length: unreadCount }, (_, index) =>
    createNotification(index + 1, { commentId: `comment-${index + 1}` }),
  );
  await launchApp(device);
  await openTab("Notifications");
  return device;
}

async function markRowRead(issueKey) {
  const row = screen.getByRole("button", { name: new RegExp(`^Unread.* ${issueKey} `) });
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "markRead" } });
  await advanceTime();
}

it("opens the issue at the comment without waiting for the server", async () => {
  const { server } = await openNotifications(1);
  server.on("POST /notifications/:id/read", () => createDeferredReply().promise);

  await pressButton(/^Unread/);

  expect(screen.UNSAFE_getByType(IssueDetailScreen).props.route.params).toEqual({
    issueId: "issue-1",
    commentId: "comment-1",
  });
});

it("marks an opened notification read", async () => {
  const { data } = await openNotifications(2);

  await pressButton(/^Unread.* OPS-1 /);
  await pressButton("Back");

  expect(data.notifications.map(({ readAt }) => readAt !== null)).toEqual([true, false]);
  expect(getUnreadBadge()).toBe(1);
});

it("clears the badge at once on Mark all read, including pages that are not loaded", async () => {
  const { server } = await openNotifications(NOTIFICATION_PAGE_SIZE * 3);
  server.on("POST /notifications/read", () => createDeferredReply().promise);
  expect(getUnreadBadge()).toBe(NOTIFICATION_PAGE_SIZE * 3);

  await pressButton("Mark all read");

  expect(getUnreadBadge()).toBe(0);
});

it("leaves unread what arrived after the list was shown", async () => {
  const { data, realtime } = await openNotifications(2);
  data.notifications.unshift(createNotification(0));

  await pressButton("Mark all read");
  act(() => realtime.emit({ name: "notification:read", payload: {} }));
  await advanceTime();

  expect(screen.getByRole("button", { name: /^Unread/ })).toHaveTextContent(/OPS-0/);
  expect(getUnreadBadge()).toBe(1);
});

it("restores the badge and says why when Mark all read is refused", async () => {
  const { server } = await openNotifications(2);
  server.on("POST /notifications/read", () => httpError(500, "internal_error"));

  await pressButton("Mark all read");

  expect(getUnreadBadge()).toBe(2);
  expect(screen.getByText(/^Couldn’t mark as read/)).toBeOnTheScreen();
});

it("keeps the second of two overlapping reads when the first is refused", async () => {
  const { server } = await openNotifications(2);
  const firstReply = createDeferredReply();
  server.on("POST /notifications/notification-1/read", () => firstReply.promise);

  await markRowRead("OPS-1");
  await markRowRead("OPS-2");
  firstReply.resolve(httpError(500, "internal_error"));
  await advanceTime();

  expect(screen.getByRole("button", { name: /^Unread/ })).toHaveTextContent(/OPS-1/);
  expect(getUnreadBadge()).toBe(1);
});

it("counts a read once when the refetch arrives before its reply", async () => {
  const { data, realtime, server } = await openNotifications(2);
  const reply = createDeferredReply();
  server.on("POST /notifications/:id/read", () => reply.promise);

  await markRowRead("OPS-1");
  data.notifications[0].readAt = new Date().toISOString();
  act(() => realtime.emit({ name: "notification:read", payload: {} }));
  await advanceTime();
  reply.resolve({ unreadCount: 1 });
  await advanceTime();

  expect(getUnreadBadge()).toBe(1);
});
