import { StackActions, useNavigation } from "@react-navigation/native";

/** Returns a function that opens a related issue above this one, so that Back returns here. */
export function useOpenIssue() {
  const navigation = useNavigation();
  return (issueId: string) => navigation.dispatch(StackActions.push("IssueDetail", { issueId }));
}
