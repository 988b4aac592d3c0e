import { Image } from "expo-image";
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from "react";
import ImageViewing from "react-native-image-viewing";

import type { CachedImageSource, ImageViewerProps } from "@/adapters/types";
import { useColors } from "@/styles/theme";

const HeaderContext = createContext<ReactNode>(null);

/** The library takes a component, and would remount one that was created on each render. */
function Header() {
  return useContext(HeaderContext);
}

/** Returns the image's file in expo-image's disk cache, after downloading it if need be. */
async function loadCachedFile({ uri, cacheKey }: CachedImageSource): Promise<string | null> {
  if (!(await Image.getCachePathAsync(cacheKey))) {
    (await Image.loadAsync({ uri, cacheKey })).release();
  }
  const path = await Image.getCachePathAsync(cacheKey);
  return path && `file://${path}`;
}

/**
 * The library draws with React Native's Image, which caches by URL. It is given the files of
 * expo-image's cache instead, so that an image seen before also opens offline.
 */
export function NativeImageViewer(props: ImageViewerProps) {
  const { images, imageIndex, onImageChange, onClose, header } = props;
  const colors = useColors();
  // The library remounts whenever its imageIndex prop changes.
  const [initialImageIndex] = useState(imageIndex);
  const [fileUris, setFileUris] = useState<Record<string, string>>({});

  useEffect(() => {
    const image = images[imageIndex];
    for (const source of image ? [image.thumbnail, image.original] : []) {
      loadCachedFile(source)
        .then((uri) => uri && setFileUris((uris) => ({ ...uris, [source.cacheKey]: uri })))
        // An original that cannot be downloaded leaves the thumbnail on screen.
        .catch(() => {});
    }
  }, [images, imageIndex]);

  // The library keeps the zoom in local variables, so each render of it resets the zoom.
  const viewer = useMemo(
    () => (
      <ImageViewing
        visible
        images={images.map(({ original, thumbnail }) => ({
          uri: fileUris[original.cacheKey] ?? fileUris[thumbnail.cacheKey] ?? thumbnail.uri,
        }))}
        keyExtractor={(_source, index) => String(index)}
        imageIndex={initialImageIndex}
        onImageIndexChange={onImageChange}
        onRequestClose={onClose}
        backgroundColor={colors.mediaBackground}
        HeaderComponent={Header}
      />
    ),
    [colors, fileUris, images, initialImageIndex, onClose, onImageChange],
  );

  return <HeaderContext value={header}>{viewer}</HeaderContext>;
}
