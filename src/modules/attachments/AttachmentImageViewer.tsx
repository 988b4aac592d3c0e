import { useMemo, useState } from "react";

import { useAdapters } from "@/adapters/context";
import type { Attachment } from "@/api/generated";

import { getImageSource } from "./attachmentUrls";
import { formatFileSize } from "./files";
import { useFreshAttachment } from "./useFreshAttachment";
import { ViewerHeader } from "./ViewerHeader";

type AttachmentImageViewerProps = {
  images: Attachment[];
  initialImage: Attachment;
  getRemoveHandler: (image: Attachment) => (() => void) | undefined;
  onClose: () => void;
};

export function AttachmentImageViewer(props: AttachmentImageViewerProps) {
  const { images, initialImage, getRemoveHandler, onClose } = props;
  const { apiUrl, ImageViewer } = useAdapters();
  const [imageIndex, setImageIndex] = useState(images.indexOf(initialImage));
  const { freshAttachment: image } = useFreshAttachment(images[imageIndex] ?? initialImage);

  const viewerImages = useMemo(
    () =>
      images
        .map((other) => (other.id === image.id ? image : other))
        .map((attachment) => ({
          label: attachment.fileName,
          original: getImageSource(apiUrl, attachment, "original"),
          thumbnail: getImageSource(apiUrl, attachment, "thumbnail"),
        })),
    [apiUrl, image, images],
  );

  return (
    <ImageViewer
      images={viewerImages}
      imageIndex={imageIndex}
      onImageChange={setImageIndex}
      onClose={onClose}
      header={
        <ViewerHeader
          title={image.fileName}
          subtitle={
            images.length > 1
              ? `${imageIndex + 1} of ${images.length}`
              : formatFileSize(image.sizeBytes)
          }
          onClose={onClose}
          onRemove={getRemoveHandler(image)}
        />
      }
    />
  );
}
