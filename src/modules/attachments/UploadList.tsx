import { View, type StyleProp, type ViewStyle } from "react-native";

import { useOnlineGuard } from "@/hooks/useOnlineGuard";

import { useStyles } from "./UploadList.styles";
import { UploadRow } from "./UploadRow";
import type { Upload } from "./useUploads";

type UploadListProps = {
  uploads: Upload[];
  onRetry: (uploadId: string) => void;
  onRemove: (uploadId: string) => void;
  style?: StyleProp<ViewStyle>;
};

export function UploadList({ uploads, onRetry, onRemove, style }: UploadListProps) {
  const styles = useStyles();
  const runIfOnline = useOnlineGuard();
  if (uploads.length === 0) return null;

  return (
    <View style={[styles.list, style]}>
      {uploads.map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={(uploadId) => runIfOnline(() => onRetry(uploadId))}
          onRemove={onRemove}
        />
      ))}
    </View>
  );
}
