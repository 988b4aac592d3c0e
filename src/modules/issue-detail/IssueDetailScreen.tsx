import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { RootStackParamList } from "@/navigation/types";

import { IssueDetail } from "./IssueDetail";

type IssueDetailScreenProps = NativeStackScreenProps<RootStackParamList, "IssueDetail">;

export function IssueDetailScreen({ route: { params } }: IssueDetailScreenProps) {
  return (
    <IssueDetail
      key={params.issueId}
      issueId={params.issueId}
      focusedCommentId={params.commentId}
    />
  );
}
