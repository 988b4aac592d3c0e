import { requireApiUrl } from "@/adapters/native/requireApiUrl";

describe("requireApiUrl", () => {
  it.each(["https://tessera.test", "https://tessera.test/api/", "http://192.168.1.20:4000"])(
    "accepts %s",
    (apiUrl) => {
      expect(requireApiUrl(apiUrl)).toBe(apiUrl);
    },
  );

  it("removes outer whitespace", () => {
    expect(requireApiUrl(" https://tessera.test\n")).toBe("https://tessera.test");
  });

  it.each([undefined, "", "tessera.test", "https://", "https://tessera.test?key=1"])(
    "names the variable when its value is %p",
    (value) => {
      expect(() => requireApiUrl(value)).toThrow("EXPO_PUBLIC_API_URL");
    },
  );
});
