import { FlashList } from "@shopify/flash-list";
import { useRef, type ReactElement } from "react";
import { View, type TextInput } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { IssueSummary } from "@/api/generated";
import { ListCell } from "@/components/ListCell";
import { SectionHeader } from "@/components/SectionHeader";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

import { CommentComposer } from "./CommentComposer";
import { CommentRow } from "./CommentRow";
import { CommentSheet } from "./CommentSheet";
import { useStyles } from "./CommentThread.styles";
import { DeletedCommentRow } from "./DeletedCommentRow";
import { getThreadItemKey, type ThreadItem } from "./threadItems";
import { ThreadStatus } from "./ThreadStatus";
import { useCommentActions } from "./useCommentActions";
import { useCommentReveal } from "./useCommentReveal";
import { useThreadItems } from "./useThreadItems";

type CommentThreadProps = {
  issue: IssueSummary;
  /** Scrolls with the comments, above them. */
  header: ReactElement;
  /** The comment to scroll to and highlight. */
  focusedCommentId?: string;
};

/** Issue Detail's list and composer. It fills the space under the top bar. */
export function CommentThread({ issue, header, focusedCommentId }: CommentThreadProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh();
  const inputRef = useRef<TextInput>(null);
  const { comments, items, ...query } = useThreadItems(issue.id);
  const { listRef, highlightedCommentId, revealComment, scheduleScroll, cancelReveal } =
    useCommentReveal(items, focusedCommentId);
  const { actions, sheetTarget } = useCommentActions(issue.key, inputRef, revealComment);
  const sheetComment = sheetTarget && comments.find(({ id }) => id === sheetTarget.commentId);

  function renderItem({ item }: { item: ThreadItem }) {
    switch (item.type) {
      case "heading":
        return (
          <SectionHeader
            title="Comments"
            count={item.commentCount || undefined}
            style={styles.heading}
          />
        );
      case "placeholder":
        return <DeletedCommentRow />;
      case "comment":
        return (
          <CommentRow
            comment={item.comment}
            isReply={item.isReply}
            isHighlighted={item.comment.id === highlightedCommentId}
            actions={actions}
          />
        );
    }
  }

  return (
    // The offset lets the keyboard cover the composer's safe-area padding.
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-insets.bottom}
      style={styles.thread}
    >
      <CommentComposer issue={issue} comments={comments} inputRef={inputRef} actions={actions}>
        <View style={styles.thread} onLayout={scheduleScroll}>
          <FlashList
            ref={listRef}
            testID="comment-thread"
            data={items}
            renderItem={renderItem}
            CellRendererComponent={ListCell}
            keyExtractor={getThreadItemKey}
            getItemType={(item) => item.type}
            ListHeaderComponent={<View onLayout={scheduleScroll}>{header}</View>}
            ListFooterComponent={<ThreadStatus {...query} isEmpty={items.length === 1} />}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={cancelReveal}
            contentContainerStyle={styles.content}
            {...pullToRefresh}
          />
        </View>
      </CommentComposer>
      {sheetComment && !sheetComment.deleted && (
        <CommentSheet kind={sheetTarget.kind} comment={sheetComment} actions={actions} />
      )}
    </KeyboardAvoidingView>
  );
}
