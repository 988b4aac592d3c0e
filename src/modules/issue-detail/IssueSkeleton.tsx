import { View } from "react-native";

import { CHIP_HEIGHT } from "@/components/Chip.styles";
import { Skeleton } from "@/components/Skeleton";
import { radii } from "@/styles/metrics";

import { useStyles } from "./IssueSkeleton.styles";

const CHIP_WIDTHS = [84, 132, 98, 72, 88, 112];

type IssueSkeletonProps = {
  /** Includes the title and the chips. */
  hasOverview?: boolean;
};

export function IssueSkeleton({ hasOverview }: IssueSkeletonProps) {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading issue"
      aria-busy
      style={styles.skeleton}
    >
      {hasOverview && (
        <View style={styles.overview}>
          <Skeleton width="90%" height={18} />
          <Skeleton width="55%" height={18} />
          <View style={styles.chips}>
            {CHIP_WIDTHS.map((width) => (
              <Skeleton key={width} width={width} height={CHIP_HEIGHT} />
            ))}
          </View>
        </View>
      )}
      <View style={styles.section}>
        <Skeleton width={92} height={14} />
        <Skeleton />
        <Skeleton width="92%" />
        <Skeleton width="48%" />
      </View>
      <View style={styles.section}>
        <Skeleton width={108} height={14} />
        <Skeleton height={60} radius={radii.field} />
      </View>
    </View>
  );
}
