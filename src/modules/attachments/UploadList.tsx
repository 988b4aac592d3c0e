import { View, type StyleProp, type ViewStyle } from "react-native";

import { useStyles } from "./UploadList.styles";
import { UploadRow } from "./UploadRow";
import type { Upload } from "./useUploads";

type UploadListProps = {
  uploads: Upload[];
  onRetry: (uploadId: string) => void;
  onRemove: (uploadId: string) => void;
  style?: StyleProp<ViewStyle>;
};

export function UploadList({ uploads, style, ...rowProps }: UploadListProps) {
  const styles = useStyles();
  if (uploads.length === 0) return null;

  return (
    <View style={[styles.list, style]}>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} {...rowProps} />
      ))}
    </View>
  );
}
