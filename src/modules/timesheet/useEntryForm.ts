import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { LIMITS } from "@/api/limits.generated";
import { useHaptics } from "@/hooks/useHaptics";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { createTimeEntry, updateTimeEntry } from "@/store/time-entries/timeEntries.thunks";
import {
  selectTimeEntryDraft,
  timeEntryDraftChanged,
  type EntryTarget,
} from "@/store/time-entries/timeEntryDraft.slice";

import { describeDailyLimit, describeEntryError } from "./describeEntryError";
import { formatDuration, parseDuration } from "./duration";
import { useWeekEntries } from "./useWeekEntries";
import { sumMinutes } from "./week";

const entrySchema = z.object({
  projectId: z.string(),
  date: z.string(),
  duration: z.pipe(
    z.string(),
    z.transform((text, { issues }) => {
      const { minutes, error } = parseDuration(text);
      if (error) issues.push({ code: "custom", input: text, message: error });
      return minutes ?? z.NEVER;
    }),
  ),
  note: z.pipe(
    z.string(),
    z.transform((text) => text.trim() || null),
  ),
});

export function useEntryForm(target: EntryTarget, onSaved: (date: string) => void) {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const storedEntry = "id" in target ? target : undefined;
  const [restoredDraft] = useState(useAppSelector(selectTimeEntryDraft));
  // One id for all attempts, so that a retry cannot store the entry twice.
  const [id] = useState(() => restoredDraft?.id ?? storedEntry?.id ?? randomUUID());

  const form = useForm({
    resolver: zodResolver(entrySchema),
    defaultValues: {
      projectId: target.projectId,
      date: target.date,
      duration: storedEntry ? formatDuration(storedEntry.minutes) : "",
      note: storedEntry?.note ?? "",
    },
  });
  const date = useWatch({ control: form.control, name: "date" });
  const { entries = [] } = useWeekEntries(date);

  useEffect(() => {
    if (restoredDraft) form.reset(restoredDraft.values, { keepDefaultValues: true });
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        dispatch(timeEntryDraftChanged({ id, target, values: { ...values } })),
    });
  }, [dispatch, form, id, restoredDraft, target]);

  function rejectEntry(field: "duration" | "root", message: string) {
    playHaptic("error");
    form.setError(field, { message });
  }

  const saveEntry = form.handleSubmit(
    async ({ duration: minutes, ...values }) => {
      const otherEntries = entries.filter((entry) => entry.date === date && entry.id !== id);
      const remainingMinutes = LIMITS.minutesPerDay - sumMinutes(otherEntries);
      if (minutes > remainingMinutes) {
        return rejectEntry("duration", describeDailyLimit(remainingMinutes, date));
      }

      const writeEntry = storedEntry ? updateTimeEntry : createTimeEntry;
      const error = await dispatch(writeEntry(id, { ...values, minutes }));
      if (error) {
        const field = error.code === "daily_limit_exceeded" ? "duration" : "root";
        return rejectEntry(field, describeEntryError(error, date));
      }
      playHaptic("success");
      onSaved(date);
    },
    () => playHaptic("error"),
  );

  return { form, storedEntry, saveEntry };
}
