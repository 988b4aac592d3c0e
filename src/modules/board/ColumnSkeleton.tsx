import { View } from "react-native";

import { Card } from "@/components/Card";
import { Skeleton } from "@/components/Skeleton";

import { useStyles } from "./ColumnSkeleton.styles";

const TITLE_WIDTHS = ["88%", "64%", "76%", "70%"] as const;

export function ColumnSkeleton() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.column}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <Card key={titleWidth}>
          <View style={styles.content}>
            <Skeleton width={92} />
            <Skeleton width={titleWidth} height={14} />
            <View style={styles.footer}>
              <Skeleton width={92} height={30} />
              <Skeleton width={26} height={26} />
            </View>
          </View>
        </Card>
      ))}
    </View>
  );
}
