import { StatusBar } from "expo-status-bar";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";

import { useStyles } from "./ViewerHeader.styles";

type ViewerHeaderProps = {
  title: string;
  subtitle: string;
  onClose: () => void;
  onRemove?: () => void;
};

/** The bar above a full-screen image or video. */
export function ViewerHeader({ title, subtitle, onClose, onRemove }: ViewerHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + 4 }]}>
      <StatusBar style="light" />
      <IconButton icon={X} label="Close" color="onMedia" onPress={onClose} />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="bodyStrong"
          color="onMedia"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.title}
        >
          {title}
        </Text>
        <Text
          aria-live="polite"
          variant="metadata"
          color="onMedia"
          isTabular
          style={styles.subtitle}
        >
          {subtitle}
        </Text>
      </View>
      <View style={styles.action}>
        {onRemove && <IconButton icon={Trash} label="Remove" color="onMedia" onPress={onRemove} />}
      </View>
    </View>
  );
}
