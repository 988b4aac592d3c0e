import { useEffect, useState } from "react";
import type { TextInputProps } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

import type { UserSummary } from "@/api/generated";
import type { CommentBody } from "@/store/comments/commentDrafts.slice";
import type { TextRange } from "@/utils/search";

import { applyTextChange, findMatchingMembers, findMentionQuery, insertMention } from "./mentions";

/** Connects a text input to a body with mentions, and finds the members for a typed "@". */
export function useMentionInput(
  body: CommentBody,
  members: UserSummary[],
  onBodyChange: (body: CommentBody) => void,
) {
  const [isTyping, setIsTyping] = useState(false);
  const [selectionEnd, setSelectionEnd] = useState(body.text.length);
  // Set only to move the caret past a picked name. A selection that stays controlled fights the IME.
  const [forcedSelection, setForcedSelection] = useState<TextRange>();
  const query = isTyping ? findMentionQuery(body, selectionEnd) : null;

  // Android hides the keyboard without blurring the input.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardWillHide", () => setIsTyping(false));
    return () => subscription.remove();
  }, []);

  function selectMember(member: UserSummary) {
    if (!query) return;
    const { body: nextBody, caretIndex } = insertMention(body, query, member);
    onBodyChange(nextBody);
    setSelectionEnd(caretIndex);
    setForcedSelection({ start: caretIndex, end: caretIndex });
  }

  const inputProps = {
    value: body.text,
    selection: forcedSelection,
    onChangeText: (text) => {
      const { body: nextBody, caretIndex } = applyTextChange(body, text, selectionEnd);
      onBodyChange(nextBody);
      setSelectionEnd(caretIndex);
      setForcedSelection(undefined);
      setIsTyping(true);
    },
    onSelectionChange: ({ nativeEvent }) => {
      setSelectionEnd(nativeEvent.selection.end);
      setForcedSelection(undefined);
    },
  } satisfies TextInputProps;

  const matchingMembers = query ? findMatchingMembers(members, query.term) : [];
  return { inputProps, matchingMembers, selectMember };
}
