import SquareKanban from "lucide-react-native/icons/square-kanban";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { describeError, type ApiError } from "@/api/errors";
import { Banner } from "@/components/Banner";
import { OfflineNote } from "@/components/OfflineNote";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";

import type { NewIssueFields } from "./newIssueFields";

type NewIssueBannerProps = { fields: NewIssueFields; error: ApiError | null };

function describeMissingSetup({ board, column, issueType }: NewIssueFields) {
  if (!board) return "No boards in this project";
  if (!column) return "No columns on this board";
  if (!issueType) return "No issue types in this project";
  return undefined;
}

/** Says what keeps the issue from being created, if anything does. */
export function NewIssueBanner({ fields, error }: NewIssueBannerProps) {
  const isOffline = useAppSelector(selectIsOffline);
  const missingSetup = describeMissingSetup(fields);

  if (missingSetup) {
    return (
      <Banner
        variant="card"
        icon={SquareKanban}
        title={missingSetup}
        message="Choose a different one, or ask your administrator to set it up."
      />
    );
  }
  if (isOffline) return <OfflineNote />;
  if (!error) return null;
  return (
    <Banner
      variant="card"
      tone="danger"
      icon={TriangleAlert}
      title="Couldn’t create the issue"
      message={
        error.code === "network_error"
          ? "The connection dropped. Try again: it won’t be created twice."
          : describeError(error)
      }
    />
  );
}
