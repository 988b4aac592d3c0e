import { getSampleId } from "../../dev/sample-data/sample-id";
import type { Backend } from "./backend";

export const FIRST_COPY_NUMBER = 1000;

/** Copies OPS-44 into Sam's otherwise empty list. OPS-1000 is the newest copy, so it comes first. */
export function insertIssueCopies(backend: Backend, issueCount: number) {
  return backend.runQuery(
    `insert into issues (id, key, assignee_id, created_at, project_id, board_id, column_id, type_id,
       reporter_id, priority, title, folded_title)
     select gen_random_uuid(), 'OPS-' || ($3::int + copy_index), $2,
       created_at - copy_index * interval '1 minute', project_id, board_id, column_id, type_id,
       reporter_id, priority, title, folded_title
     from issues, generate_series(0, $4::int - 1) as copy_index where id = $1`,
    [getSampleId("issue", "OPS-44"), getSampleId("user", "sam"), FIRST_COPY_NUMBER, issueCount],
  );
}

/** Adds comments one minute apart. Four in five are dated before now, and the rest after. */
export function insertComments(backend: Backend, issueKey: string, commentCount: number) {
  return backend.runQuery(
    `insert into comments (id, issue_id, author_id, body_html, created_at)
     select gen_random_uuid(), id, $2, '<p>' || repeat('Filler text. ', 1 + copy_index % 9) || '</p>',
       now() + (copy_index - $3::int * 4 / 5) * interval '1 minute'
     from issues, generate_series(0, $3::int - 1) as copy_index where key = $1`,
    [issueKey, getSampleId("user", "dev"), commentCount],
  );
}
