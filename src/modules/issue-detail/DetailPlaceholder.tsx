import CloudOff from "lucide-react-native/icons/cloud-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { describeError, type RequestError } from "@/api/errors";
import { Banner } from "@/components/Banner";
import { selectIsOffline } from "@/store/connection.slice";
import { refetchActiveQueries } from "@/store/connection.thunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { useStyles } from "./DetailPlaceholder.styles";
import { IssueSkeleton } from "./IssueSkeleton";

type DetailPlaceholderProps = { error: RequestError | undefined; isFetching: boolean };

/** Replaces the sections below the chips while only the issue's row is known. */
export function DetailPlaceholder({ error, isFetching }: DetailPlaceholderProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  if (!error || isFetching) return <IssueSkeleton />;

  return isOffline ? (
    <Banner
      variant="card"
      icon={CloudOff}
      title="Details aren’t available offline"
      message="The description, files and links load once you’re back online."
      style={styles.banner}
    />
  ) : (
    <Banner
      variant="card"
      tone="danger"
      icon={TriangleAlert}
      title="Couldn’t load the details"
      message={describeError(error)}
      action={{ label: "Retry", onPress: () => dispatch(refetchActiveQueries()) }}
      style={styles.banner}
    />
  );
}
