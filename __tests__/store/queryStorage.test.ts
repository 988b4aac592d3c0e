import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";

import {
  createQueryStorage,
  eraseQueryCaches,
  MAX_CACHE_BYTES,
  MAX_CHUNK_BYTES,
} from "@/store/offline/queryStorage";

const storage = createQueryStorage("user-maya");
/** Two of these fit the cache, and three do not. */
const LARGE_VALUE = "x".repeat(MAX_CACHE_BYTES * 0.4);

async function getStoredByteCounts() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => Buffer.byteLength(value));
}

beforeEach(() => AsyncStorage.clear());

it("reads back any JSON value that was written", async () => {
  const property = fc.asyncProperty(fc.json({ stringUnit: "binary" }), async (json) => {
    await storage.write("query", JSON.parse(json), false);
    expect(JSON.stringify(await storage.read("query"))).toBe(JSON.stringify(JSON.parse(json)));
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

it("splits a large value into bounded entries", async () => {
  await storage.write("query", "🚀".repeat(100_000), false);

  expect(Math.max(...(await getStoredByteCounts()))).toBeLessThanOrEqual(MAX_CHUNK_BYTES);
});

it("reads a value whose characters span chunk boundaries", async () => {
  const value = "🚀".repeat(100_000);

  await storage.write("query", value, false);

  expect(await storage.read("query")).toBe(value);
});

it("evicts the oldest entry when the cap is reached", async () => {
  for (const queryKey of ["first", "second", "third"])
    await storage.write(queryKey, LARGE_VALUE, false);

  expect(await storage.read("first")).toBeUndefined();
  expect((await getStoredByteCounts()).reduce((total, count) => total + count)).toBeLessThan(
    MAX_CACHE_BYTES,
  );
});

it("evicts a newer entry before a pinned one", async () => {
  await storage.write("pinned", LARGE_VALUE, true);
  for (const queryKey of ["second", "third"]) await storage.write(queryKey, LARGE_VALUE, false);

  expect(await storage.read("pinned")).toBe(LARGE_VALUE);
});

it("drops a cache that cannot be read", async () => {
  await storage.write("query", { title: "Intact" }, false);
  const chunkKey = (await AsyncStorage.getAllKeys()).find((key) => key.includes("query"));
  await AsyncStorage.setItem(chunkKey, '{"title":');

  expect(await storage.read("query")).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it("keeps one account's entries from another account", async () => {
  await storage.write("query", "private", false);

  expect(await createQueryStorage("user-dev").read("query")).toBeUndefined();
});

it("erases the caches of other accounts and of other versions", async () => {
  await createQueryStorage("user-dev").write("query", "private", false);
  await AsyncStorage.setItem("cache:0:user-maya:index", "[]");

  await eraseQueryCaches({ exceptUserId: "user-maya" });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
