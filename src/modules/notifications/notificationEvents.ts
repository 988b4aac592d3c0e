import type { LucideIcon } from "lucide-react-native";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import AtSign from "lucide-react-native/icons/at-sign";
import Calendar from "lucide-react-native/icons/calendar";
import MessageCircle from "lucide-react-native/icons/message-circle";
import UserPlus from "lucide-react-native/icons/user-plus";

import type { Notification, NotificationEvent } from "@/api/generated";
import { formatShortDate } from "@/utils/dates";

export const NOTIFICATION_ICONS: Record<NotificationEvent, LucideIcon> = {
  assigned: UserPlus,
  status_changed: ArrowRight,
  commented: MessageCircle,
  mentioned: AtSign,
  due_changed: Calendar,
};

function describeEvent({ event, detail }: Notification): string {
  switch (event) {
    case "assigned":
      return detail ? `assigned it to ${detail}` : "assigned you";
    case "status_changed":
      return detail ? `moved it to ${detail}` : "changed the status";
    case "commented":
      return "commented";
    case "mentioned":
      return "mentioned you";
    case "due_changed":
      return detail ? `made it due ${formatShortDate(detail)}` : "removed the due date";
  }
}

/** "Dev Kapoor mentioned you". */
export function formatHeadline(notification: Notification): string {
  return `${notification.actor.displayName} ${describeEvent(notification)}`;
}

/** The label for screen readers: "Dev Kapoor mentioned you, OPS-42 Invoice webhook retries". */
export function describeNotification(notification: Notification): string {
  return `${formatHeadline(notification)}, ${notification.issueKey} ${notification.issueTitle}`;
}
