import { useMemo, useState } from "react";

import type { TimeEntry } from "@/api/generated";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { FloatingButton } from "@/components/FloatingButton";
import { QueryPlaceholder } from "@/components/QueryPlaceholder";
import { Screen } from "@/components/Screen";
import { useOnlineGuard } from "@/hooks/useOnlineGuard";
import { useToday } from "@/hooks/useToday";
import { selectCatalog } from "@/store/catalog.selectors";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import {
  selectTimeEntryDraft,
  timeEntryDraftChanged,
  type EntryTarget,
} from "@/store/time-entries/timeEntryDraft.slice";
import { getWeekStart } from "@/utils/dates";
import { showToast } from "@/utils/toast";

import { EntryList } from "./EntryList";
import { getDefaultProjectId } from "./entryProjects";
import { EntrySheet } from "./EntrySheet";
import { TimesheetHeader } from "./TimesheetHeader";
import { TimesheetSkeleton } from "./TimesheetSkeleton";
import { useDeleteEntry } from "./useDeleteEntry";
import { useWeekEntries } from "./useWeekEntries";
import { summarizeWeek } from "./week";
import { WeekChart } from "./WeekChart";

export function TimesheetScreen() {
  const dispatch = useAppDispatch();
  const today = useToday();
  const runIfOnline = useOnlineGuard();
  const deleteEntry = useDeleteEntry();
  const isOffline = useAppSelector(selectIsOffline);
  const { projects, projectsById } = useAppSelector(selectCatalog);
  const boardProjectId = useAppSelector((state) => state.settings.lastProjectId);
  const draftTarget = useAppSelector((state) => selectTimeEntryDraft(state)?.target ?? null);
  // Null follows today, also past midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [formTarget, setFormTarget] = useState(draftTarget);
  const [entryToConfirm, setEntryToConfirm] = useState<TimeEntry | null>(null);

  const selectedDate = chosenDate ?? today;
  const weekStart = getWeekStart(selectedDate);
  const { entries, error, isFetching } = useWeekEntries(weekStart);
  const week = useMemo(() => entries && summarizeWeek(weekStart, entries), [entries, weekStart]);

  const selectDate = (date: string) => setChosenDate(date === today ? null : date);

  function openForm(target: EntryTarget) {
    runIfOnline(() => setFormTarget(target));
  }

  function closeForm() {
    setFormTarget(null);
    dispatch(timeEntryDraftChanged(null));
  }

  function addEntry() {
    const projectId = getDefaultProjectId(projects, entries ?? [], boardProjectId);
    if (projectId) openForm({ projectId, date: selectedDate });
    else showToast({ message: "You need to be in a project to log time. Ask your administrator." });
  }

  function requestDelete(entry: TimeEntry) {
    runIfOnline(() => {
      closeForm();
      // Undo creates the entry anew, which the server refuses after the user has left the project.
      if (projectsById.has(entry.projectId)) deleteEntry(entry, { canUndo: true });
      else setEntryToConfirm(entry);
    });
  }

  return (
    <Screen>
      <TimesheetHeader
        selectedDate={selectedDate}
        totalMinutes={week?.minutes}
        onSelectDate={selectDate}
      />
      {week ? (
        <>
          <ConnectionBanner hasStaleData={error !== undefined && !isFetching} />
          <EntryList
            key={weekStart}
            week={week}
            chart={<WeekChart week={week} selectedDate={selectedDate} onSelectDate={selectDate} />}
            onEdit={openForm}
            onDelete={requestDelete}
          />
          <FloatingButton
            label="Add entry"
            hasVisibleLabel
            isDisabled={isOffline || projects.length === 0}
            onPress={addEntry}
          />
        </>
      ) : (
        <QueryPlaceholder
          subject="this week"
          error={error}
          isFetching={isFetching}
          skeleton={<TimesheetSkeleton />}
        />
      )}
      {formTarget && (
        <EntrySheet
          target={formTarget}
          chartProjects={week?.projects ?? []}
          onSaved={(date) => {
            closeForm();
            selectDate(date);
          }}
          onDelete={requestDelete}
          onClose={closeForm}
        />
      )}
      {entryToConfirm && (
        <ConfirmSheet
          title="Delete this entry?"
          message={`You’re no longer in ${entryToConfirm.projectName}, so you can’t add it again.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteEntry(entryToConfirm, { canUndo: false })}
          onClose={() => setEntryToConfirm(null)}
        />
      )}
    </Screen>
  );
}
