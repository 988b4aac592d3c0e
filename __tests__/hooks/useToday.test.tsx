import { act, render, renderHook, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { DueDateBadge } from "@/components/DueDateBadge";
import { useToday } from "@/hooks/useToday";

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 23, 59) }));
afterEach(() => jest.useRealTimers());

it("turns a due date of today into a late one at midnight", () => {
  render(<DueDateBadge dueDate="2027-01-11" />);
  expect(screen.getByText("Today")).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(MINUTE_MS));

  expect(screen.getByText("1 day late")).toBeOnTheScreen();
});

it("advances again at the following midnight", () => {
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(MINUTE_MS + 24 * 60 * MINUTE_MS));

  expect(result.current).toBe("2027-01-13");
});

it("updates when the app returns to the foreground", () => {
  const { result } = renderHook(useToday);
  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  jest.setSystemTime(new Date(2027, 0, 14, 8));
  act(() => onAppStateChange("active"));

  expect(result.current).toBe("2027-01-14");
});

it("subscribes once for all callers", () => {
  renderHook(() => [useToday(), useToday(), useToday()]);

  expect(AppState.addEventListener).toHaveBeenCalledTimes(1);
});
