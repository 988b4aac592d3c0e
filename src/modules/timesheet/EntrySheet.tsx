import { useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import type { TimeEntry } from "@/api/generated";
import { LIMITS } from "@/api/limits.generated";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { DateSheet } from "@/components/DateSheet";
import { FieldError } from "@/components/FieldError";
import { FormTextField } from "@/components/FormTextField";
import { ListRow } from "@/components/ListRow";
import { ProjectSheet } from "@/components/pickers/ProjectSheet";
import { Sheet } from "@/components/Sheet";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";
import type { EntryTarget } from "@/store/time-entries/timeEntryDraft.slice";
import { formatWeekdayDate } from "@/utils/dates";

import { DurationField } from "./DurationField";
import { getProjectOptions } from "./entryProjects";
import { useStyles } from "./EntrySheet.styles";
import { ProjectSwatch } from "./ProjectSwatch";
import { useEntryForm } from "./useEntryForm";
import { getProjectColor, type ProjectTotal } from "./week";

type EntrySheetProps = {
  target: EntryTarget;
  /** The projects in the chart behind the sheet, whose colours the sheet repeats. */
  chartProjects: ProjectTotal[];
  onSaved: (date: string) => void;
  onDelete: (entry: TimeEntry) => void;
  onClose: () => void;
};

export function EntrySheet({ target, chartProjects, onSaved, onDelete, onClose }: EntrySheetProps) {
  const styles = useStyles();
  const { projects } = useAppSelector(selectCatalog);
  const { form, storedEntry, saveEntry } = useEntryForm(target, onSaved);
  const { control, formState, setValue } = form;
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;
  const [projectId, date, duration] = useWatch({
    control,
    name: ["projectId", "date", "duration"],
  });
  const [openSheet, setOpenSheet] = useState<"project" | "date" | "discard" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const projectOptions = getProjectOptions(projects, storedEntry);
  const isUnchanged = storedEntry !== undefined && !isDirty && !isSubmitted;

  function changeField(field: "projectId" | "date" | "duration", value: string) {
    setValue(field, value, { shouldDirty: true, shouldValidate: isSubmitted });
    // The daily limit's error is shown at the duration, but another date resolves it too.
    if (field === "date") form.clearErrors("duration");
  }

  function requestClose() {
    // The form stays until the server has answered, because a refusal needs it.
    if (isSubmitting) return;
    if (isDirty) setOpenSheet("discard");
    else onClose();
  }

  return (
    <>
      <Sheet
        title={storedEntry ? "Edit entry" : "Add entry"}
        action={
          storedEntry && {
            label: "Delete",
            color: "danger",
            isDisabled: isSubmitting,
            onPress: () => onDelete(storedEntry),
          }
        }
        footer={
          <>
            <FieldError message={errors.root?.message} />
            <Button
              label="Save"
              isLoading={isSubmitting}
              onPress={isUnchanged ? onClose : saveEntry}
            />
          </>
        }
        onClose={requestClose}
      >
        <View style={styles.fields}>
          <DurationField
            value={duration}
            error={errors.duration?.message}
            isDisabled={isSubmitting}
            onChange={(text) => changeField("duration", text)}
          />
          <Card>
            <ListRow
              label="Project"
              value={projectOptions.find(({ id }) => id === projectId)?.name ?? "Choose"}
              valueLeading={<ProjectSwatch color={getProjectColor(chartProjects, projectId)} />}
              isDisabled={isSubmitting}
              onPress={() => setOpenSheet("project")}
            />
            <ListRow
              label="Date"
              value={formatWeekdayDate(date)}
              isDisabled={isSubmitting}
              onPress={() => setOpenSheet("date")}
            />
          </Card>
          <FormTextField
            control={control}
            name="note"
            label="Note"
            isLabelHidden
            placeholder="Note (optional)"
            maxLength={LIMITS.noteLength}
            readOnly={isSubmitting}
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            style={styles.note}
          />
        </View>
      </Sheet>
      {openSheet === "project" && (
        <ProjectSheet
          projects={projectOptions}
          value={projectId}
          onSelect={(value) => changeField("projectId", value)}
          onClose={closeSheet}
        />
      )}
      {openSheet === "date" && (
        <DateSheet
          title="Date"
          value={date}
          onSelect={(value) => changeField("date", value)}
          onClose={closeSheet}
        />
      )}
      {openSheet === "discard" && (
        <ConfirmSheet
          title={storedEntry ? "Discard your changes?" : "Discard this entry?"}
          message="What you entered hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
