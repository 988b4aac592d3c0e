import { useState } from "react";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { viewSaved } from "@/store/myIssues.slice";
import { foldText } from "@/utils/search";

type SaveViewSheetProps = { onClose: () => void };

export function SaveViewSheet({ onClose }: SaveViewSheetProps) {
  const dispatch = useAppDispatch();
  const { filter, sort, savedViews } = useAppSelector((state) => state.myIssues);
  const [text, setText] = useState("");
  const name = text.trim();
  const isExistingName = savedViews.some((view) => foldText(view.name) === foldText(name));

  function saveView() {
    if (!name) return;
    dispatch(viewSaved({ name, filter, sort }));
    onClose();
  }

  return (
    <Sheet
      title="Save this view"
      subtitle="Keeps the filters and the sort order on this phone."
      footer={
        <Button
          label={isExistingName ? "Replace view" : "Save view"}
          isDisabled={!name}
          onPress={saveView}
        />
      }
      onClose={onClose}
    >
      <TextField
        label="Name"
        placeholder="Urgent bugs"
        autoFocus
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveView}
      />
    </Sheet>
  );
}
