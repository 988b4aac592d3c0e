import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { advanceTime } from "./renderApp";

export const getButton = (name) => screen.getByRole("button", { name });
export const queryButton = (name) => screen.queryByRole("button", { name });

/** Presses the only element with this role and name, and lets the app settle. */
export async function pressByRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name) => pressByRole("button", name);

/** A tab's name can end with its badge. */
export const openTab = (name) => pressByRole("tab", new RegExp(`^${name}`));

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** `scope` narrows the search when several lists are mounted. */
export async function pullToRefresh(scope = screen) {
  await act(async () => void scope.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime();
}
