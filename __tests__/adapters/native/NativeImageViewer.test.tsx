import { act, render, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { Text } from "react-native";
import ImageViewing from "react-native-image-viewing";

import { NativeImageViewer } from "@/adapters/native/NativeImageViewer";

const IMAGES = ["a", "b"].map((id) => ({
  label: id,
  original: { uri: `https://tessera.test/${id}`, cacheKey: `${id}.original` },
  thumbnail: { uri: `https://tessera.test/${id}-small`, cacheKey: `${id}.thumbnail` },
}));

function createViewer(imageIndex) {
  const callbacks = { onImageChange: () => {}, onClose: () => {} };
  return (
    <NativeImageViewer
      images={IMAGES}
      imageIndex={imageIndex}
      header={<Text>Header</Text>}
      {...callbacks}
    />
  );
}

async function renderViewer({ cachedKeys = [], isOffline = false } = {}) {
  const cache = new Set(cachedKeys);
  jest
    .spyOn(Image, "getCachePathAsync")
    .mockImplementation(async (key) => (cache.has(key) ? `/cache/${key}` : null));
  jest.spyOn(Image, "loadAsync").mockImplementation(async ({ cacheKey }) => {
    if (isOffline) throw new Error("Network request failed");
    cache.add(cacheKey);
    return { release: () => {} };
  });
  render(createViewer(0));
  await act(async () => {});
}

const getLibraryProps = () => screen.UNSAFE_getByType(ImageViewing).props;

it("shows the given header in place of the library's, which uses SafeAreaView", async () => {
  await renderViewer();

  expect(screen.getByText("Header")).toBeOnTheScreen();
  expect(screen.queryByText("✕")).toBeNull();
});

it("downloads the original of the current image only", async () => {
  await renderViewer();

  expect(getLibraryProps().images).toEqual([
    { uri: "file:///cache/a.original" },
    { uri: "https://tessera.test/b-small" },
  ]);
});

it.each(["a.original", "a.thumbnail"])("shows the cached %s offline", async (cacheKey) => {
  await renderViewer({ cachedKeys: [cacheKey], isOffline: true });

  expect(getLibraryProps().images[0]).toEqual({ uri: `file:///cache/${cacheKey}` });
});

it("keeps the library's imageIndex while paging, because a change remounts it", async () => {
  await renderViewer();

  screen.rerender(createViewer(1));
  await act(async () => {});

  expect(getLibraryProps().imageIndex).toBe(0);
});
