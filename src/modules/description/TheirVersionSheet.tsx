import type { Issue } from "@/api/generated";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { RichText } from "@/modules/rich-text/RichText";

type TheirVersionSheetProps = { issue: Issue; onAccept: () => void; onClose: () => void };

/** Shows the description that someone else saved while the editor was open. */
export function TheirVersionSheet({ issue, onAccept, onClose }: TheirVersionSheetProps) {
  return (
    <Sheet
      title="Their version"
      footer={
        <>
          <Button label="Use their version" onPress={onAccept} />
          <Button label="Keep editing mine" variant="soft" onPress={onClose} />
        </>
      }
      onClose={onClose}
    >
      {issue.descriptionHtml ? (
        <RichText html={issue.descriptionHtml} attachments={issue.attachments} />
      ) : (
        <Text color="textSecondary">They removed the description.</Text>
      )}
    </Sheet>
  );
}
