import { useState } from "react";
import { Modal, View } from "react-native";

import type { ImageViewerProps, ViewerImage } from "@/adapters/types";
import { useColors } from "@/styles/theme";

import { PreviewPager } from "./PreviewPager";

const ZOOM_SCALE = 2.5;

/** Pages by swiping. A double click zooms in place of a pinch, and scrolling then pans. */
export function PreviewImageViewer(props: ImageViewerProps) {
  const { images, imageIndex, onImageChange, onClose, header } = props;
  const colors = useColors();

  return (
    <Modal onRequestClose={onClose}>
      <View testID="image-viewer" style={{ flex: 1, backgroundColor: colors.mediaBackground }}>
        <PreviewPager pageIndex={imageIndex} onPageChange={onImageChange}>
          {images.map((image) => (
            <ZoomableImage key={image.original.cacheKey} image={image} />
          ))}
        </PreviewPager>
        <View style={{ position: "absolute", top: 0, left: 0, right: 0 }}>{header}</View>
      </View>
    </Modal>
  );
}

function ZoomableImage({ image }: { image: ViewerImage }) {
  const [isZoomed, setIsZoomed] = useState(false);
  const size = `${(isZoomed ? ZOOM_SCALE : 1) * 100}%`;

  function centerImage(frame: HTMLDivElement | null) {
    frame?.scrollTo(
      (frame.scrollWidth - frame.clientWidth) / 2,
      (frame.scrollHeight - frame.clientHeight) / 2,
    );
  }

  return (
    <div ref={centerImage} style={{ height: "100%", overflow: "auto", scrollbarWidth: "none" }}>
      <img
        src={image.original.uri}
        alt={image.label}
        draggable={false}
        onDoubleClick={() => setIsZoomed(!isZoomed)}
        style={{ display: "block", width: size, height: size, objectFit: "contain" }}
      />
    </div>
  );
}
