import { fireEvent, render, screen } from "@testing-library/react-native";

import { Avatar } from "@/components/Avatar";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { HighlightedText } from "@/components/HighlightedText";
import { Text } from "@/components/Text";

it.each([
  ["Maya Okafor", "MO"],
  [" ana maría de la cruz ", "AC"],
  ["Cher", "C"],
  ["𠮷田 太郎", "𠮷太"],
])("Avatar abbreviates %s to %s", (displayName, expectedInitials) => {
  render(<Avatar user={{ id: "user-id", displayName, avatarUrl: null }} />);
  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});

it("HighlightedText marks each match without changing the text", () => {
  render(<HighlightedText text="Invoice for old invoices" search="invoice" />);

  expect(screen.getAllByText(/^invoice$/i)).toHaveLength(2);
  expect(screen.getByText("Invoice for old invoices")).toBeOnTheScreen();
});

it("ErrorBoundary renders its children again on retry", () => {
  jest.spyOn(console, "error").mockImplementation();
  let isFailing = true;
  function FailingScreen() {
    if (isFailing) throw new Error("FailingScreen failed to render");
    return <Text>My Issues</Text>;
  }
  render(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
  );

  isFailing = false;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(screen.getByText("My Issues")).toBeOnTheScreen();
});
