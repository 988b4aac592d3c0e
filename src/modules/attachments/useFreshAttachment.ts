import { useState } from "react";

import { useGetAttachmentQuery } from "@/api/attachments.api";
import type { Attachment } from "@/api/generated";

import { hasExpiringUrl } from "./attachmentUrls";

/**
 * Returns the attachment, with newly signed URLs if its own have expired. The device's clock can
 * be wrong, so call reportLoadError when one of its URLs fails.
 */
export function useFreshAttachment(attachment: Attachment) {
  const [failedUrl, setFailedUrl] = useState<string>();
  const isStale = failedUrl === attachment.url || hasExpiringUrl(attachment);
  const { currentData, isFetching, refetch } = useGetAttachmentQuery(
    { id: attachment.id },
    // A refetch on every return to the foreground would restart an open video.
    { skip: !isStale, refetchOnReconnect: false },
  );

  return {
    freshAttachment: (isStale && currentData) || attachment,
    isRefreshing: isFetching,
    reportLoadError: () => (isStale ? void refetch() : setFailedUrl(attachment.url)),
  };
}
