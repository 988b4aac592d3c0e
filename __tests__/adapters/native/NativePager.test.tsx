import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import PagerView from "react-native-pager-view";

import { NativePager } from "@/adapters/native/NativePager";

import { swipeToPage } from "../../support/nativeControls";

const onPageChange = jest.fn();

function createPager(pageIndex) {
  return (
    <NativePager pageIndex={pageIndex} onPageChange={onPageChange}>
      {["To do", "In progress", "Done"].map((name) => (
        <Text key={name}>{name}</Text>
      ))}
    </NativePager>
  );
}

function spyOnSetPage() {
  return jest.spyOn(screen.UNSAFE_getByType(PagerView).instance, "setPage").mockImplementation();
}

describe("NativePager", () => {
  it("starts on pageIndex", () => {
    render(createPager(1));

    expect(screen.getByTestId("pager")).toHaveProp("initialPage", 1);
  });

  it("reports the page that the user swipes to", () => {
    render(createPager(0));

    swipeToPage(1);

    expect(onPageChange).toHaveBeenCalledWith(1);
  });

  it("ignores the event that the native view emits for the current page", () => {
    render(createPager(1));

    swipeToPage(1);

    expect(onPageChange).not.toHaveBeenCalled();
  });

  it("scrolls when pageIndex changes", () => {
    render(createPager(0));
    const setPage = spyOnSetPage();

    screen.rerender(createPager(2));

    expect(setPage).toHaveBeenCalledWith(2);
  });

  it("does not scroll when pageIndex changes because of a swipe", () => {
    render(createPager(0));
    const setPage = spyOnSetPage();

    swipeToPage(1);
    screen.rerender(createPager(1));

    expect(setPage).not.toHaveBeenCalled();
  });
});
