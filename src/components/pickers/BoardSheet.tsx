import SquareKanban from "lucide-react-native/icons/square-kanban";

import type { Board } from "@/api/generated";
import { OptionSheet } from "@/components/OptionSheet";
import { useColors } from "@/styles/theme";

import type { PickerProps } from "./types";

type BoardSheetProps = PickerProps<Board["id"]> & { boards: readonly Board[]; title?: string };

export function BoardSheet({ boards, value, title = "Board", ...props }: BoardSheetProps) {
  const colors = useColors();
  const options = boards.map((board) => ({
    value: board.id,
    label: board.name,
    leading: <SquareKanban size={20} color={colors.textSecondary} />,
  }));
  return (
    <OptionSheet title={title} options={options} selectedValue={value ?? undefined} {...props} />
  );
}
