import { useState } from "react";

import type { IssueLink, IssueSummary, LinkRelation } from "@/api/generated";
import { Sheet } from "@/components/Sheet";
import { SheetRow } from "@/components/SheetRow";
import { useColors } from "@/styles/theme";

import { IssueSearchSheet } from "./IssueSearchSheet";
import { LINK_RELATIONS } from "./linkRelations";

type AddLinkSheetProps = {
  issue: IssueSummary;
  links: IssueLink[];
  onAdd: (relation: LinkRelation, otherIssue: IssueSummary) => void;
  onClose: () => void;
};

/** Asks for the relation, and then for the other issue. */
export function AddLinkSheet({ issue, links, onAdd, onClose }: AddLinkSheetProps) {
  const colors = useColors();
  const [relation, setRelation] = useState<LinkRelation | null>(null);

  function canLink({ id }: IssueSummary) {
    const isLinked = links.some((link) => link.issue.id === id && link.relation === relation);
    return id !== issue.id && !isLinked;
  }

  if (relation) {
    return (
      <IssueSearchSheet
        title={`${issue.key} ${LINK_RELATIONS[relation].label.toLowerCase()}…`}
        suggestedBoardId={issue.boardId}
        canSelect={canLink}
        onSelect={(otherIssue) => onAdd(relation, otherIssue)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Link a ticket" subtitle={`${issue.key} · ${issue.title}`} onClose={onClose}>
      {Object.entries(LINK_RELATIONS).map(([value, { label, icon: Icon }]) => (
        <SheetRow
          key={value}
          label={label}
          leading={<Icon size={20} color={colors.textSecondary} />}
          onPress={() => setRelation(value as LinkRelation)}
        />
      ))}
    </Sheet>
  );
}
