import type { Project } from "@/api/generated";
import { OptionSheet } from "@/components/OptionSheet";
import { ProjectBadge } from "@/components/ProjectBadge";

import type { PickerProps } from "./types";

type ProjectSheetProps = PickerProps<Project["id"]> & {
  projects: readonly Pick<Project, "id" | "key" | "name">[];
};

export function ProjectSheet({ projects, value, ...props }: ProjectSheetProps) {
  const options = projects.map((project) => ({
    value: project.id,
    label: project.name,
    keywords: project.key,
    leading: <ProjectBadge project={project} />,
  }));
  return (
    <OptionSheet
      title="Project"
      options={options}
      selectedValue={value ?? undefined}
      emptyMessage="You aren’t in any project yet."
      {...props}
    />
  );
}
