import "react-native-gesture-handler/jestSetup";

// Mocks that the libraries ship.
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-permissions", () => require("react-native-permissions/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

// FlashList's own jestSetup replaces FlashList with an export that does not exist.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const createMeasure = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: createMeasure(844),
    measureFirstChildLayout: createMeasure(844),
    measureItemLayout: createMeasure(60),
  };
});

// The test renderer has no native views, and the sheet warns about a scroll view without a handle.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

// A FlatList renders further rows from a timer, which would update state outside act().
jest.mock("@gorhom/bottom-sheet/src/components/bottomSheetScrollable/BottomSheetFlatList", () => {
  const { default: BottomSheetFlatList } = jest.requireActual(
    "@gorhom/bottom-sheet/src/components/bottomSheetScrollable/BottomSheetFlatList",
  );
  return (props) =>
    require("react").createElement(BottomSheetFlatList, {
      ...props,
      updateCellsBatchingPeriod: 600_000,
    });
});

// Animated, which the toast uses, then finishes at once instead of updating state outside act().
Object.defineProperty(require("react-native").Platform, "isDisableAnimations", { value: true });

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

jest.mock("react-native-webview", () => {
  const { Component, createElement } = require("react");
  class WebView extends Component {
    injectJavaScript = jest.fn();
    postMessage = jest.fn();
    requestFocus = jest.fn();
    render() {
      return createElement("WebView", this.props);
    }
  }
  return { __esModule: true, default: WebView, WebView };
});

jest.mock("expo-video", () => ({
  VideoView: "VideoView",
  useVideoPlayer: jest.fn((source, setUpPlayer) => {
    const [player] = require("react").useState(() => {
      const newPlayer = {
        source,
        status: "readyToPlay",
        play: jest.fn(),
        pause: jest.fn(),
        addListener: jest.fn(() => ({ remove: jest.fn() })),
      };
      setUpPlayer?.(newPlayer);
      return newPlayer;
    });
    return player;
  }),
}));

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void values.delete(key)),
  };
});

jest.mock("react-native-image-picker", () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

// The preset's image loader lacks this method, which react-native-image-viewing calls.
jest.spyOn(require("react-native").Image, "getSizeWithHeaders").mockImplementation();
