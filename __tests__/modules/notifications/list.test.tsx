import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { NotificationsScreen } from "@/modules/notifications/NotificationsScreen";
import { fonts } from "@/styles/typography";

import { createNotification, getUnreadBadge } from "../../support/accountScreens";
import { createDeferredReply, httpError } from "../../support/mockServer";
import { NOTIFICATION_PAGE_SIZE } from "../../support/notificationRoutes";
import { advanceTime, createTestDevice, launchApp, restartApp } from "../../support/renderApp";
import { openTab, pressButton, pullToRefresh } from "../../support/userActions";

const READ_AT = "2027-01-01T00:00:00.000Z";

async function openNotifications(notifications, listHandler) {
  const device = await createTestDevice();
  device.data.notifications = notifications;
  if (listHandler) device.server.on("GET /notifications", listHandler);
  await launchApp(device);
  await openTab("Notifications");
  return device;
}

it.each([
  ["assigned", null, "Dev Kapoor assigned you"],
  ["assigned", "Priya Shah", "Dev Kapoor assigned it to Priya Shah"],
  ["status_changed", "In review", "Dev Kapoor moved it to In review"],
  ["commented", null, "Dev Kapoor commented"],
  ["mentioned", null, "Dev Kapoor mentioned you"],
  ["due_changed", "2040-03-01", "Dev Kapoor made it due Mar 1, 2040"],
  ["due_changed", null, "Dev Kapoor removed the due date"],
])("describes %s with the detail %s", async (event, detail, expectedHeadline) => {
  await openNotifications([createNotification(1, { event, detail })]);

  expect(screen.getByText(expectedHeadline)).toBeOnTheScreen();
});

it("groups by the device's day and shows today's times as ages", async () => {
  setTimeZone("Pacific/Auckland");
  jest.setSystemTime(new Date("2027-01-14T03:00:00+13:00"));
  const timestamps = ["2027-01-14T00:30", "2027-01-13T23:30", "2027-01-11T09:05"];

  await openNotifications(
    timestamps.map((time, index) => createNotification(index, { createdAt: `${time}:00+13:00` })),
  );

  const texts = screen.getAllByText(/^(Today|Yesterday|Monday.*|\d+h|\d+:\d+)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    ...["Today", "2h"],
    ...["Yesterday", "23:30"],
    ...["Monday, Jan 11", "9:05"],
  ]);
});

it("updates a notification's age while the list is open", async () => {
  jest.setSystemTime(new Date(2027, 0, 14, 12));
  await openNotifications([createNotification(1)]);

  await advanceTime(2 * 60_000);

  expect(screen.getByText("2m")).toBeOnTheScreen();
});

it("shows only unread rows in bold", async () => {
  await openNotifications([
    createNotification(1),
    createNotification(2, { event: "commented", readAt: READ_AT }),
  ]);

  expect(screen.getByText("Dev Kapoor mentioned you")).toHaveStyle({ fontFamily: fonts.semiBold });
  expect(screen.getByText("Dev Kapoor commented")).toHaveStyle({ fontFamily: fonts.regular });
});

it("loads the next page when the list scrolls to its end", async () => {
  const length = NOTIFICATION_PAGE_SIZE + 2;
  await openNotifications(Array.from({ length }, (_, index) => createNotification(index + 1)));

  fireEvent.scroll(screen.getByTestId("notification-list"), {
    nativeEvent: { contentOffset: { x: 0, y: 600 } },
  });
  await advanceTime(0);
  await advanceTime();

  expect(screen.getByText(`OPS-${length}`)).toBeOnTheScreen();
});

it("counts a new notification on the badge before its tab is opened", async () => {
  const device = await createTestDevice();
  await launchApp(device);

  device.data.notifications.unshift(createNotification(1));
  const payload = { notificationId: "notification-1", issueId: "issue-1" };
  act(() => device.realtime.emit({ name: "notification:new", payload }));
  await advanceTime();

  expect(getUnreadBadge()).toBe(1);
});

it("refetches for an event that arrives while an older reply is pending", async () => {
  const { data, realtime, server } = await openNotifications([createNotification(1)]);
  const staleReply = createDeferredReply();
  const replies = [
    staleReply.promise,
    { items: data.notifications, nextCursor: null, unreadCount: 0 },
  ];
  server.on("GET /notifications", () => replies.shift());

  for (let eventCount = 0; eventCount < 3; eventCount++) {
    act(() => realtime.emit({ name: "notification:read", payload: {} }));
    await advanceTime();
  }
  staleReply.resolve({ items: data.notifications, nextCursor: null, unreadCount: 1 });
  await advanceTime();

  expect(getUnreadBadge()).toBe(0);
});

it("shows a skeleton while loading", async () => {
  await openNotifications([], () => createDeferredReply().promise);

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("says that there is no activity yet", async () => {
  await openNotifications([]);

  expect(screen.getByText("No activity yet")).toBeOnTheScreen();
});

it("loads the list on Try again after an error", async () => {
  const { server } = await openNotifications([], () => httpError(400, "validation_failed"));
  const page = { items: [createNotification(1)], nextCursor: null, unreadCount: 1 };
  server.on("GET /notifications", () => page);

  await pressButton("Try again");

  expect(screen.getByText("Dev Kapoor mentioned you")).toBeOnTheScreen();
});

it("shows the cached list and badge after an offline restart", async () => {
  const device = await openNotifications([createNotification(1)]);
  device.server.isOffline = true;

  await restartApp(device);
  await openTab("Notifications");

  expect(screen.getByText("Dev Kapoor mentioned you")).toBeOnTheScreen();
  expect(screen.getByText("Offline")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Mark all read" })).toBeDisabled();
  expect(getUnreadBadge()).toBe(1);
});

it("refetches an empty list on a pull to refresh", async () => {
  const { data } = await openNotifications([]);
  data.notifications.push(createNotification(1));

  await pullToRefresh(within(screen.UNSAFE_getByType(NotificationsScreen)));

  expect(screen.getByText("Dev Kapoor mentioned you")).toBeOnTheScreen();
});
