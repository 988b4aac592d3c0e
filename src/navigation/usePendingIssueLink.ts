import { StackActions, type NavigationContainerRef } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { Linking } from "react-native";

import { parseIssueUrl } from "@/utils/issueUrl";

import type { RootStackParamList } from "./types";

/**
 * Opens the issue that a link names. While nobody is signed in there is no navigator, so the link
 * waits for the returned function, which belongs in the navigator's onReady.
 */
export function usePendingIssueLink(navigation: NavigationContainerRef<RootStackParamList>) {
  const pendingIssueKeyRef = useRef<string | null>(null);

  const openPendingLink = useCallback(() => {
    const issueKey = pendingIssueKeyRef.current;
    if (!issueKey || !navigation.isReady()) return;
    pendingIssueKeyRef.current = null;
    navigation.dispatch(StackActions.push("IssueByKey", { issueKey }));
  }, [navigation]);

  useEffect(() => {
    function receiveUrl(url: string | null) {
      const issueKey = url && parseIssueUrl(url);
      if (!issueKey) return;
      pendingIssueKeyRef.current = issueKey;
      openPendingLink();
    }

    Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener("url", ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, [openPendingLink]);

  return openPendingLink;
}
