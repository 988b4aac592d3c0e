import { Avatar } from "@/components/Avatar";
import { ColorDot } from "@/components/ColorDot";
import { IssueTypeIcon } from "@/components/IssueTypeIcon";
import type { Option } from "@/components/OptionSheet";
import { PriorityIcon } from "@/components/PriorityIcon";
import { StatusIcon } from "@/components/StatusIcon";
import type { Catalog } from "@/utils/catalog";
import { UNASSIGNED, type FilterField } from "@/utils/issueFilter";
import { PRIORITIES, PRIORITY_LABELS } from "@/utils/priorities";
import { foldText } from "@/utils/search";
import { STATUS_CATEGORIES } from "@/utils/statusCategories";

export type FilterOptions = Record<FilterField, Option<string>[]>;

export const FILTER_FIELD_LABELS: Record<FilterField, string> = {
  priority: "Priority",
  labelName: "Label",
  typeName: "Type",
  columnName: "Status",
  assigneeId: "Assignee",
  reporterId: "Reporter",
};

/** Keeps the first item of each name, ignoring case, since filters match by name across projects. */
function mergeByName<Item extends { name: string }>(itemsById: Map<string, Item>): Item[] {
  const itemsByName = new Map<string, Item>();
  for (const item of itemsById.values()) {
    if (!itemsByName.has(foldText(item.name))) itemsByName.set(foldText(item.name), item);
  }
  return [...itemsByName.values()];
}

function compareByLabel(first: Option<string>, second: Option<string>) {
  return first.label.localeCompare(second.label);
}

function createUserOptions({ usersById }: Catalog, currentUserId: string): Option<string>[] {
  const options = [...usersById.values()].map((user) => ({
    value: user.id,
    label: user.id === currentUserId ? "Me" : user.displayName,
    description: user.username,
    leading: <Avatar user={user} size={28} />,
  }));
  return [
    ...options.filter(({ value }) => value === currentUserId),
    ...options.filter(({ value }) => value !== currentUserId).sort(compareByLabel),
  ];
}

/** Returns the values that each field can take in catalog's projects. */
export function createFilterOptions(catalog: Catalog, currentUserId: string): FilterOptions {
  const userOptions = createUserOptions(catalog, currentUserId);
  const columns = mergeByName(catalog.columnsById);

  return {
    priority: PRIORITIES.map((priority) => ({
      value: priority,
      label: PRIORITY_LABELS[priority],
      leading: <PriorityIcon priority={priority} size={16} />,
    })),
    labelName: mergeByName(catalog.labelsById)
      .map(({ name, color }) => ({ value: name, label: name, leading: <ColorDot color={color} /> }))
      .sort(compareByLabel),
    typeName: mergeByName(catalog.issueTypesById).map(({ name, icon }) => ({
      value: name,
      label: name,
      leading: <IssueTypeIcon icon={icon} size={16} />,
    })),
    columnName: STATUS_CATEGORIES.flatMap((statusCategory) =>
      columns
        .filter((column) => column.statusCategory === statusCategory)
        .map(({ name }) => ({
          value: name,
          label: name,
          leading: <StatusIcon statusCategory={statusCategory} size={16} />,
        })),
    ),
    assigneeId: [
      ...userOptions.slice(0, 1),
      { value: UNASSIGNED, label: "Unassigned", leading: <Avatar user={null} size={28} /> },
      ...userOptions.slice(1),
    ],
    reporterId: userOptions,
  };
}

/** A stored filter can outlast its value, for example after an administrator renames a label. */
export function getValueLabel(options: FilterOptions, field: FilterField, value: string): string {
  const option = options[field].find((candidate) => candidate.value === value);
  const isUserField = field === "assigneeId" || field === "reporterId";
  return option?.label ?? (isUserField ? "Former member" : value);
}
