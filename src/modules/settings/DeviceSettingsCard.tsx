import Moon from "lucide-react-native/icons/moon";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import Vibrate from "lucide-react-native/icons/vibrate";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Toggle } from "@/components/Toggle";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { settingsChanged } from "@/store/settings.slice";

import { useStyles } from "./DeviceSettingsCard.styles";

const THEME_OPTIONS = [
  { value: "light", label: "Light", icon: Sun },
  { value: "dark", label: "Dark", icon: Moon },
  { value: "system", label: "System", icon: Smartphone },
] as const;

export function DeviceSettingsCard() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);

  return (
    <Card>
      <View style={styles.themeRow}>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={(theme) => dispatch(settingsChanged({ theme }))}
        />
      </View>
      <ListRow
        icon={Vibrate}
        label="Haptics"
        control={
          <Toggle
            label="Haptics"
            value={settings.hapticsEnabled}
            onChange={(hapticsEnabled) => dispatch(settingsChanged({ hapticsEnabled }))}
          />
        }
      />
    </Card>
  );
}
