import type { StatusCategory } from "@/api/generated";

export const STATUS_CATEGORIES: StatusCategory[] = ["todo", "in_progress", "done"];

export const STATUS_CATEGORY_LABELS: Record<StatusCategory, string> = {
  todo: "To do",
  in_progress: "In progress",
  done: "Done",
};
