import type { Board, Column } from "@/api/generated";

import { foldText } from "./search";

/** Returns the column of board that is closest to `column`: by name, by category, or the first. */
export function findClosestColumn({ columns }: Board, column: Column | undefined) {
  return (
    columns.find(({ name }) => column && foldText(name) === foldText(column.name)) ??
    columns.find(({ statusCategory }) => statusCategory === column?.statusCategory) ??
    columns[0]
  );
}
