import type { Username } from "../logins";

export const ORGANISATION_NAME = "Harbour Goods";

export const LABEL_COLORS = {
  backend: "#7a5af8",
  billing: "#12a594",
  design: "#e0559b",
  ios: "#3b8eea",
  security: "#e8912d",
  android: "#46a758",
  frontend: "#00a2c7",
  database: "#ad7f58",
  infra: "#6e7a91",
  performance: "#e5484d",
  accessibility: "#ab4aba",
  content: "#d6a800",
  analytics: "#3e63dd",
  support: "#f76b15",
};

export type LabelName = keyof typeof LABEL_COLORS;
export type ProjectKey = "OPS" | "WEB" | "APP" | "RES";

interface SampleProject {
  key: ProjectKey;
  name: string;
  members: Username[];
  labels: LabelName[];
}

const TEAM: Username[] = ["maya", "dev", "priya", "lena", "jonas", "aiko", "tomas", "sam"];

export const PROJECTS: SampleProject[] = [
  {
    key: "OPS",
    name: "Operations",
    members: TEAM,
    labels: ["backend", "billing", "security", "database", "infra", "performance", "support"],
  },
  {
    key: "WEB",
    name: "Website",
    members: TEAM,
    labels: [
      "backend",
      "design",
      "security",
      "frontend",
      "performance",
      "accessibility",
      "content",
      "analytics",
    ],
  },
  {
    key: "APP",
    name: "Customer app",
    members: TEAM,
    labels: [
      "backend",
      "billing",
      "design",
      "ios",
      "android",
      "security",
      "performance",
      "accessibility",
    ],
  },
  { key: "RES", name: "Research", members: ["maya", "priya", "aiko"], labels: ["design"] },
];

export const COLUMNS = [
  { name: "To do", statusCategory: "todo" },
  { name: "In progress", statusCategory: "in_progress" },
  { name: "In review", statusCategory: "in_progress" },
  { name: "Done", statusCategory: "done" },
] as const;

export const ISSUE_TYPES = [
  { name: "Bug", icon: "bug", isSubtask: false },
  { name: "Story", icon: "story", isSubtask: false },
  { name: "Task", icon: "task", isSubtask: false },
  { name: "Sub-task", icon: "subtask", isSubtask: true },
] as const;
