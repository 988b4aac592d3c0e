import { Platform } from "react-native";

import { useAdapters } from "@/adapters/context";
import { useHaptics } from "@/hooks/useHaptics";
import { useToday } from "@/hooks/useToday";

import { Sheet } from "./Sheet";

type DateSheetProps = {
  title: string;
  /** A calendar date. Without one, the calendar opens on today. */
  value: string | null;
  onSelect: (date: string) => void;
  onClose: () => void;
};

export function DateSheet({ title, value, onSelect, onClose }: DateSheetProps) {
  const { DatePicker } = useAdapters();
  const playHaptic = useHaptics();
  const today = useToday();

  function selectDate(date: string) {
    playHaptic("selection");
    onSelect(date);
    onClose();
  }

  const picker = <DatePicker value={value ?? today} onSelect={selectDate} onCancel={onClose} />;

  // Android's calendar is a dialog of its own.
  if (Platform.OS === "android") return picker;
  return (
    <Sheet title={title} onClose={onClose}>
      {picker}
    </Sheet>
  );
}
