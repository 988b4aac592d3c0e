import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { describeError, type RequestError } from "@/api/errors";
import { selectIsOffline } from "@/store/connection.slice";
import { refetchActiveQueries } from "@/store/connection.thunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { EmptyState } from "./EmptyState";
import { ListSkeleton } from "./ListSkeleton";

type QueryPlaceholderProps = {
  /** Completes "Couldn’t load …", for example "your issues". */
  subject: string;
  error: RequestError | undefined;
  isFetching: boolean;
  offlineMessage?: string;
  skeleton?: ReactNode;
};

/** Stands in for data that is neither loaded nor cached: loading, offline or failed. */
export function QueryPlaceholder({
  subject,
  error,
  isFetching,
  offlineMessage = `Connect to the internet to load ${subject}.`,
  skeleton = <ListSkeleton />,
}: QueryPlaceholderProps) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  if (!error || isFetching) return skeleton;

  const action = { label: "Try again", onPress: () => dispatch(refetchActiveQueries()) };
  return isOffline ? (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title="You’re offline"
      message={offlineMessage}
      action={action}
    />
  ) : (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={`Couldn’t load ${subject}`}
      message={describeError(error)}
      action={action}
    />
  );
}
