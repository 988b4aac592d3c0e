import { randomUUID } from "expo-crypto";
import X from "lucide-react-native/icons/x";
import { useState } from "react";

import type { Issue, IssueLink, IssueSummary, LinkRelation } from "@/api/generated";
import { IconButton } from "@/components/IconButton";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";
import { addLink, appendLink, omitLink, removeLink } from "@/store/issues/issueDetail.thunks";
import { selectPendingEdits } from "@/store/issues/issues.selectors";
import { overlayIssue } from "@/store/issues/overlay";
import { showToast } from "@/utils/toast";

import { AddLinkSheet } from "./AddLinkSheet";
import { LINK_RELATIONS } from "./linkRelations";
import { RelatedIssueRow } from "./RelatedIssueRow";
import { RelatedIssueSection } from "./RelatedIssueSection";
import { useOptimisticDetail } from "./useOptimisticDetail";

type LinkSectionProps = { issue: Issue };

export function LinkSection({ issue }: LinkSectionProps) {
  const isOffline = useAppSelector(selectIsOffline);
  const pendingEdits = useAppSelector(selectPendingEdits);
  const [links, applyChange] = useOptimisticDetail(issue.key, issue.links);
  const [isAdding, setIsAdding] = useState(false);

  function linkIssue(relation: LinkRelation, otherIssue: IssueSummary) {
    const link = { id: randomUUID(), relation, issue: otherIssue };
    applyChange((currentLinks) => appendLink(currentLinks, link), addLink(issue.id, link));
  }

  function unlinkIssue(link: IssueLink) {
    applyChange((currentLinks) => omitLink(currentLinks, link.id), removeLink(issue.id, link.id));
    showToast({
      message: `Link to ${link.issue.key} removed`,
      action: { label: "Undo", onPress: () => linkIssue(link.relation, link.issue) },
    });
  }

  return (
    <>
      <RelatedIssueSection
        title="Linked tickets"
        addLabel="Add link"
        onAdd={() => setIsAdding(true)}
      >
        {links.map((link) => (
          <RelatedIssueRow
            key={link.id}
            issue={overlayIssue(link.issue, pendingEdits)}
            relation={LINK_RELATIONS[link.relation]}
            trailing={
              <IconButton
                icon={X}
                iconSize={16}
                label={`Remove link to ${link.issue.key}`}
                color="textSecondary"
                isDisabled={isOffline}
                onPress={() => unlinkIssue(link)}
              />
            }
          />
        ))}
      </RelatedIssueSection>
      {isAdding && (
        <AddLinkSheet
          issue={issue}
          links={links}
          onAdd={linkIssue}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
