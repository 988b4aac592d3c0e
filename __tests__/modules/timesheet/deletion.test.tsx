import { act, fireEvent, screen } from "@testing-library/react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { createDeferredReply, httpError } from "../../support/mockServer";
import { advanceTime } from "../../support/renderApp";
import { createTimeEntry } from "../../support/timeEntryRoutes";
import { pressButton } from "../../support/userActions";
import { expectWeekTotal, renderTimesheet } from "./support";

const renderEntry = (fields = {}) =>
  renderTimesheet([createTimeEntry(1, { note: "Planning", ...fields })]);

async function pressSwipeAction(label) {
  act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpenStartDrag());
  await pressButton(label);
}

it("opens the form from a swipe", async () => {
  await renderEntry();

  await pressSwipeAction("Edit");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Planning");
});

it("deletes an entry from its form", async () => {
  const { data } = await renderEntry();

  await pressButton(/Planning$/);
  await pressButton("Delete");

  expect(data.timeEntries).toEqual([]);
  expectWeekTotal("0:00");
});

it("deletes an entry from a screen reader's action", async () => {
  const { data } = await renderEntry();

  fireEvent(screen.getByRole("button", { name: /Planning$/ }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await advanceTime();

  expect(data.timeEntries).toEqual([]);
});

it("shows a deletion and its Undo before the server answers", async () => {
  const { server } = await renderEntry();
  const reply = createDeferredReply();
  server.on("DELETE /time-entries/:id", () => reply.promise);

  await pressSwipeAction("Delete");
  expectWeekTotal("0:00");
  await pressButton("Undo");
  expectWeekTotal("1:00");

  reply.resolve("");
  await advanceTime();
  expectWeekTotal("1:00");
});

it("stores the entry again on Undo", async () => {
  const { data } = await renderEntry();
  await pressSwipeAction("Delete");

  await pressButton("Undo");

  expect(data.timeEntries).toMatchObject([{ date: "2027-01-11", minutes: 60, note: "Planning" }]);
});

it("says why an Undo was refused", async () => {
  const { server } = await renderEntry();
  server.on("POST /time-entries", () =>
    httpError(400, "daily_limit_exceeded", { remainingMinutes: 0 }),
  );
  await pressSwipeAction("Delete");

  await pressButton("Undo");

  expect(screen.getByText(/^The entry wasn’t restored\. No time is left/)).toBeOnTheScreen();
  expectWeekTotal("0:00");
});

it("rolls a failed deletion back with a toast", async () => {
  const { server } = await renderEntry();
  server.on("DELETE /time-entries/:id", () => httpError(500, "internal_error"));

  await pressSwipeAction("Delete");

  expect(screen.getByText(/^The entry wasn’t deleted/)).toBeOnTheScreen();
  expectWeekTotal("1:00");
});

it("accepts that another device has already deleted the entry", async () => {
  const { data } = await renderEntry();
  data.timeEntries = [];

  await pressSwipeAction("Delete");

  expect(screen.getByText("1:00 on Operations deleted")).toBeOnTheScreen();
});

it("asks first, and offers no Undo, in a project that the user has left", async () => {
  const { data } = await renderEntry({ projectId: "project-old" });
  await pressSwipeAction("Delete");
  expect(data.timeEntries).toHaveLength(1);

  await pressButton("Delete");

  expect(data.timeEntries).toEqual([]);
  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});
