import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { useToday } from "@/hooks/useToday";
import { selectIsOffline } from "@/store/connection.slice";
import { refetchActiveQueries } from "@/store/connection.thunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { formatShortDate, formatTime, toCalendarDate } from "@/utils/dates";

import { Banner } from "./Banner";

type ConnectionBannerProps = {
  /** True if the screen shows cached data because its last request failed. */
  hasStaleData?: boolean;
};

function describeLastSync(timestamp: number | null, today: string) {
  if (timestamp === null) return undefined;
  const date = toCalendarDate(new Date(timestamp));
  const datePrefix = date === today ? "" : `${formatShortDate(date, today)}, `;
  return `Last updated ${datePrefix}${formatTime(timestamp)}`;
}

/** Says that the app is offline, or that a refresh failed. Otherwise it renders nothing. */
export function ConnectionBanner({ hasStaleData }: ConnectionBannerProps) {
  const dispatch = useAppDispatch();
  const today = useToday();
  const isOffline = useAppSelector(selectIsOffline);
  const lastSyncTimestamp = useAppSelector((state) => state.lastSync.timestamp);
  if (!isOffline && !hasStaleData) return null;

  return (
    <Banner
      tone={isOffline ? "warning" : "danger"}
      icon={isOffline ? CloudOff : TriangleAlert}
      title={isOffline ? "Offline" : "Couldn’t refresh"}
      message={describeLastSync(lastSyncTimestamp, today)}
      action={{ label: "Retry", onPress: () => dispatch(refetchActiveQueries()) }}
    />
  );
}
