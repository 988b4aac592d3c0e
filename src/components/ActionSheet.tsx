import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { useColors } from "@/styles/theme";
import { tones, type Tone } from "@/styles/tones";

import { Sheet } from "./Sheet";
import { SheetRow } from "./SheetRow";
import type { Action } from "./types";

export type SheetAction = Action & {
  icon?: LucideIcon;
  value?: string;
  tone?: Tone;
  isDisabled?: boolean;
};

type ActionSheetProps = {
  title: string;
  subtitle?: string;
  header?: ReactNode;
  actions: readonly SheetAction[];
  onClose: () => void;
};

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const colors = useColors();
  return (
    <Sheet {...sheetProps}>
      {actions.map(({ label, icon: Icon, value, tone = "neutral", isDisabled, onPress }) => (
        <SheetRow
          key={label}
          label={label}
          color={tone === "neutral" ? "text" : tones[tone].foreground}
          leading={Icon && <Icon size={20} color={colors[tones[tone].foreground]} />}
          value={value}
          isDisabled={isDisabled}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
