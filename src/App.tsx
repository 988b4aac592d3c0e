import { useState } from "react";
import { Provider } from "react-redux";

import { AdaptersContext } from "./adapters/context";
import type { Adapters } from "./adapters/types";
import { AppShell } from "./AppShell";
import { AuthGate } from "./navigation/AuthGate";
import { createStore } from "./store/createStore";

type AppProps = { adapters: Adapters };

export function App({ adapters }: AppProps) {
  const [store] = useState(() => createStore(adapters));

  return (
    <AdaptersContext value={adapters}>
      <Provider store={store}>
        <AppShell>
          <AuthGate />
        </AppShell>
      </Provider>
    </AdaptersContext>
  );
}
