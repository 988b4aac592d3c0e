import { View } from "react-native";

import { Card } from "./Card";
import { useStyles } from "./ListSkeleton.styles";
import { Skeleton } from "./Skeleton";

const TITLE_WIDTHS_BY_SECTION = [
  ["88%", "64%", "76%"],
  ["70%", "82%"],
] as const;

type ListSkeletonProps = { label?: string };

export function ListSkeleton({ label = "Loading" }: ListSkeletonProps) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.list}>
      {TITLE_WIDTHS_BY_SECTION.map((titleWidths, sectionIndex) => (
        <View key={sectionIndex}>
          <Skeleton width={84} style={styles.heading} />
          <Card>
            {titleWidths.map((titleWidth) => (
              <View key={titleWidth} style={styles.row}>
                <Skeleton width={20} height={20} />
                <View style={styles.lines}>
                  <Skeleton width={titleWidth} />
                  <View style={styles.metadata}>
                    <Skeleton width={110} />
                    <Skeleton width={52} />
                  </View>
                </View>
              </View>
            ))}
          </Card>
        </View>
      ))}
    </View>
  );
}
