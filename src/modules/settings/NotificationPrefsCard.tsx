import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import type { NotificationEvent } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { Skeleton } from "@/components/Skeleton";
import { Toggle } from "@/components/Toggle";
import { NOTIFICATION_ICONS } from "@/modules/notifications/notificationEvents";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";

import { useNotificationPrefs } from "./useNotificationPrefs";

const ROWS: { event: NotificationEvent; label: string }[] = [
  { event: "assigned", label: "Assignments" },
  { event: "status_changed", label: "Status changes" },
  { event: "commented", label: "Comments" },
  { event: "mentioned", label: "Mentions" },
  { event: "due_changed", label: "Due date changes" },
];

export function NotificationPrefsCard() {
  const isOffline = useAppSelector(selectIsOffline);
  const { prefs, hasFailed, refetch, changePref } = useNotificationPrefs();

  if (!prefs && hasFailed) {
    return (
      <Banner
        variant="card"
        tone={isOffline ? "neutral" : "danger"}
        icon={TriangleAlert}
        title="Couldn’t load your choices"
        message={
          isOffline ? "They’ll appear when you’re back online." : "They still apply as before."
        }
        action={isOffline ? undefined : { label: "Retry", onPress: refetch }}
      />
    );
  }
  return (
    <Card>
      {ROWS.map(({ event, label }) => (
        <ListRow
          key={event}
          icon={NOTIFICATION_ICONS[event]}
          label={label}
          control={
            prefs ? (
              <Toggle
                label={label}
                value={prefs[event]}
                isDisabled={isOffline}
                onChange={(isEnabled) => changePref(event, isEnabled)}
              />
            ) : (
              <Skeleton width={48} height={28} />
            )
          }
        />
      ))}
    </Card>
  );
}
