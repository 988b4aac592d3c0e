import type { NavigatorScreenParams } from "@react-navigation/native";

export type TabParamList = {
  MyIssues: undefined;
  Board: undefined;
  Timesheet: undefined;
  Notifications: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  IssueDetail: { issueId: string; commentId?: string };
  IssueByKey: { issueKey: string };
  NewIssue: { boardId?: string; columnId?: string; parentId?: string } | undefined;
  DescriptionEditor: { issueId: string };
  Security: undefined;
  ChangePassword: undefined;
  EnableTwoFactor: undefined;
  DisableTwoFactor: undefined;
};

// Types useNavigation() everywhere, so that modules need not import the navigators.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
