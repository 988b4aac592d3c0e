import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { Provider } from "react-redux";

import type { Notification } from "@/api/generated";

import { dev } from "./factories";
import { openTab, pressButton, typeText } from "./userActions";

/** An unread mention on issue OPS-<number>. A higher number is older. */
export function createNotification(
  number: number,
  fields: Partial<Notification> = {},
): Notification {
  return {
    id: `notification-${number}`,
    event: "mentioned",
    issueId: `issue-${number}`,
    issueKey: `OPS-${number}`,
    issueTitle: `Issue ${number}`,
    commentId: null,
    actor: dev,
    detail: null,
    readAt: null,
    createdAt: new Date(Date.now() - number * 1000).toISOString(),
    ...fields,
  };
}

export function getUnreadBadge() {
  const label = screen.getByRole("tab", { name: /^Notifications/ }).props.accessibilityLabel;
  return Number(/\d+/.exec(label) ?? 0);
}

export async function signOut() {
  await openTab("Settings");
  await pressButton("Sign out");
  await pressButton("Sign out");
}

export async function submitSignInForm(username) {
  typeText("Email or username", username);
  typeText("Password", "password");
  await pressButton("Sign in");
}

export async function openSecurity() {
  await openTab("Settings");
  await pressButton(/^Security/);
}

/** Returns the store's state, AsyncStorage and the token storage as one string. */
export async function serializeAppData({ adapters }) {
  return JSON.stringify([
    screen.UNSAFE_getByType(Provider).props.store.getState(),
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    await adapters.tokenStorage.load(),
  ]);
}
