import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Reply from "lucide-react-native/icons/reply";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";

import type { Comment } from "@/api/generated";
import { ActionSheet, type SheetAction } from "@/components/ActionSheet";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useOnlineGuard } from "@/hooks/useOnlineGuard";
import { useAppSelector } from "@/store/hooks";
import { formatTime, formatWeekdayDate, toCalendarDate } from "@/utils/dates";

import { EmojiGrid } from "./EmojiGrid";
import { QUICK_EMOJIS } from "./reactions";
import { useAuthor } from "./useAuthor";
import type { CommentActions } from "./useCommentActions";

type CommentActionSheetProps = { comment: Comment; actions: CommentActions };

export function CommentActionSheet({ comment, actions }: CommentActionSheetProps) {
  const runIfOnline = useOnlineGuard();
  const author = useAuthor(comment.authorId);
  const isMine = author.id === useCurrentUser().id;
  const outboxEntry = useAppSelector((state) => state.commentOutbox[comment.id]);
  const isConfirmed = !outboxEntry;
  const hasFailed = Boolean(outboxEntry?.error);

  const candidates: (SheetAction & { isOffered: boolean })[] = [
    {
      label: "Reply",
      icon: Reply,
      isOffered: isConfirmed,
      onPress: () => actions.startReply(comment),
    },
    {
      label: "See who reacted",
      icon: Users,
      isOffered: comment.reactions.length > 0,
      onPress: () => actions.openSheet("reactions", comment),
    },
    {
      label: "Copy text",
      icon: Copy,
      isOffered: comment.bodyHtml !== "",
      onPress: () => actions.copyText(comment),
    },
    {
      label: "Edit",
      icon: Pencil,
      isOffered: isMine && (isConfirmed || hasFailed),
      onPress: () => actions.startEdit(comment),
    },
    {
      label: "Delete",
      icon: Trash,
      tone: "danger",
      isOffered: isMine && isConfirmed,
      onPress: () => runIfOnline(() => actions.openSheet("delete", comment)),
    },
    {
      label: "Discard",
      icon: Trash,
      tone: "danger",
      isOffered: hasFailed,
      onPress: () => actions.openSheet("discard", comment),
    },
  ];

  const date = formatWeekdayDate(toCalendarDate(new Date(comment.createdAt)));
  return (
    <ActionSheet
      title={isMine ? "Your comment" : `${author.displayName}’s comment`}
      subtitle={`${date} at ${formatTime(comment.createdAt)}`}
      header={
        isConfirmed && <EmojiGrid emojis={QUICK_EMOJIS} comment={comment} actions={actions} />
      }
      actions={candidates.filter(({ isOffered }) => isOffered)}
      onClose={actions.closeSheet}
    />
  );
}
