import { fireEvent, screen } from "@testing-library/react-native";
import { Profiler, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { CodeInput } from "@/components/CodeInput";
import { SearchField } from "@/components/SearchField";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";

import { renderComponent } from "../support/renderComponent";

describe("CodeInput", () => {
  it.each([
    ["a pasted code with a space", "", "005 924"],
    ["the sixth typed digit", "00592", "005924"],
    ["a code pasted after two digits", "12", "12005924"],
    ["a code pasted after a rejected code", "111111", "111111005924"],
  ])("completes on %s", (_description, value, text) => {
    const onComplete = jest.fn();
    renderComponent(<CodeInput value={value} onChange={jest.fn()} onComplete={onComplete} />);

    fireEvent.changeText(screen.getByLabelText("6-digit code"), text);

    expect(onComplete.mock.calls).toEqual([["005924"]]);
  });

  it.each([
    ["the fifth digit", "0059", "00592"],
    ["a seventh digit", "005924", "0059241"],
  ])("does not complete on %s", (_description, value, text) => {
    const onComplete = jest.fn();
    renderComponent(<CodeInput value={value} onChange={jest.fn()} onComplete={onComplete} />);

    fireEvent.changeText(screen.getByLabelText("6-digit code"), text);

    expect(onComplete).not.toHaveBeenCalled();
  });
});

describe("TextField", () => {
  it("reveals a password on request", () => {
    renderComponent(<TextField label="Password" isPassword />);
    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);

    fireEvent.press(screen.getByRole("button", { name: "Show password" }));

    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
  });

  it("announces its error", () => {
    renderComponent(<TextField label="Title" error="Enter a title." />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter a title.");
  });

  it("keeps its value when the owner rejects a change", () => {
    renderComponent(<TextField label="Note" value="a" onChangeText={jest.fn()} />);
    fireEvent.changeText(screen.getByLabelText("Note"), "ab");
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("a");
  });

  it("never commits the previous text while the user types inside a sheet", () => {
    let onCommit = () => {};
    function NoteSheet() {
      const [note, setNote] = useState("a");
      return (
        <Sheet title="Add entry">
          <Profiler id="note" onRender={() => onCommit()}>
            <TextField label="Note" value={note} onChangeText={setNote} />
          </Profiler>
        </Sheet>
      );
    }
    renderComponent(<NoteSheet />);
    const input = screen.getByLabelText("Note");
    const committedValues = new Set();
    onCommit = () => committedValues.add(input.props.value);

    fireEvent.changeText(input, "ab");

    expect([...committedValues]).toEqual(["ab"]);
  });
});

describe("SearchField", () => {
  it("clears its text", () => {
    const onChangeText = jest.fn();
    renderComponent(
      <SearchField value="invoice" placeholder="Search" onChangeText={onChangeText} />,
    );

    fireEvent.press(screen.getByRole("button", { name: "Clear search" }));

    expect(onChangeText).toHaveBeenCalledWith("");
  });
});
