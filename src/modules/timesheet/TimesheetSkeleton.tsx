import { View } from "react-native";

import { Card } from "@/components/Card";
import { Skeleton } from "@/components/Skeleton";

import { useStyles } from "./TimesheetSkeleton.styles";

const BAR_HEIGHTS = [92, 60, 100, 44, 76, 16, 16];
const NAME_WIDTHS = ["48%", "36%", "42%"] as const;

export function TimesheetSkeleton() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.screen}>
      <Card>
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height, dayIndex) => (
            <View key={dayIndex} style={styles.day}>
              <Skeleton width={26} height={height} radius={7} />
              <Skeleton width={26} height={10} />
            </View>
          ))}
        </View>
      </Card>
      <Skeleton width={84} style={styles.heading} />
      <Card>
        {NAME_WIDTHS.map((nameWidth) => (
          <View key={nameWidth} style={styles.row}>
            <Skeleton width={nameWidth} />
            <Skeleton width={36} />
          </View>
        ))}
      </Card>
    </View>
  );
}
