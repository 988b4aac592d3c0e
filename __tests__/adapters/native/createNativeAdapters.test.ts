import { notificationAsync, selectionAsync } from "expo-haptics";
import * as SecureStore from "expo-secure-store";
import { Appearance, Linking } from "react-native";

import { createNativeAdapters } from "@/adapters/native/createNativeAdapters";

const { tokenStorage, playHaptic, system } = createNativeAdapters("https://tessera.test");

describe("tokenStorage", () => {
  it("loads the saved value", async () => {
    await tokenStorage.save("session");

    expect(await tokenStorage.load()).toBe("session");
  });

  it("loads null after clear", async () => {
    await tokenStorage.save("session");

    await tokenStorage.clear();

    expect(await tokenStorage.load()).toBeNull();
  });

  it("restricts the keychain entry to this device", async () => {
    await tokenStorage.save("session");

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), "session", {
      keychainAccessible: "afterFirstUnlockThisDeviceOnly",
    });
  });
});

describe("playHaptic", () => {
  it("plays selection feedback", () => {
    playHaptic("selection");

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it.each(["success", "error"])("plays %s as notification feedback", (kind) => {
    playHaptic(kind);

    expect(notificationAsync).toHaveBeenCalledWith(kind);
  });
});

describe("system", () => {
  it.each([
    ["light", "light"],
    ["dark", "dark"],
    ["system", "unspecified"],
  ])("applies the %s preference as the %s colour scheme", (preference, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

    system.setColorScheme(preference);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  it("opens the app's page in the system settings", async () => {
    await system.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
