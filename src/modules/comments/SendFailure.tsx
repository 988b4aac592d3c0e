import { describeError } from "@/api/errors";
import { Banner } from "@/components/Banner";
import type { OutboxEntry } from "@/store/comments/commentOutbox.slice";

import type { CommentActions } from "./useCommentActions";

type SendFailureProps = { entry: OutboxEntry; actions: CommentActions };

export function SendFailure({ entry, actions }: SendFailureProps) {
  return (
    <Banner
      variant="card"
      tone="danger"
      title={entry.needsCreate ? "Not sent" : "Edit not saved"}
      message={describeError(entry.error)}
      action={{
        label: "Retry",
        accessibilityLabel: "Retry sending",
        onPress: () => actions.sendEntry(entry),
      }}
    />
  );
}
