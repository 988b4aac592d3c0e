import { configureStore } from "@reduxjs/toolkit";
import { render } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider } from "react-redux";

import { AdaptersContext } from "@/adapters/context";
import { createNativeAdapters } from "@/adapters/native/createNativeAdapters";
import { SheetProvider } from "@/components/SheetProvider";
import { ToastHost } from "@/components/ToastHost";
import { settingsSlice } from "@/store/settings.slice";

/** Renders a shared component with the providers that it needs, and without a server. */
export function renderComponent(element) {
  const store = configureStore({ reducer: { settings: settingsSlice.reducer } });
  const playHaptic = jest.fn();
  const adapters = { ...createNativeAdapters("http://localhost"), playHaptic };

  function Providers({ children }) {
    return (
      <AdaptersContext value={adapters}>
        <Provider store={store}>
          <GestureHandlerRootView>
            <SheetProvider>{children}</SheetProvider>
            <ToastHost />
          </GestureHandlerRootView>
        </Provider>
      </AdaptersContext>
    );
  }

  return { ...render(element, { wrapper: Providers }), playHaptic };
}
