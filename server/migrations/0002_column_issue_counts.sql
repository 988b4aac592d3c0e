-- Keeps column_issue_counts equal to the number of issues per column. The triggers run once per
-- statement, so a bulk insert updates each count once. Counts are locked in column_id order, so
-- two moves in opposite directions cannot deadlock.
CREATE FUNCTION update_column_issue_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  added_column_ids uuid[];
  removed_column_ids uuid[];
BEGIN
  IF TG_OP <> 'DELETE' THEN
    added_column_ids := ARRAY(SELECT column_id FROM new_issues);
  END IF;
  IF TG_OP <> 'INSERT' THEN
    removed_column_ids := ARRAY(SELECT column_id FROM old_issues);
  END IF;

  INSERT INTO column_issue_counts AS counts (column_id, issue_count)
  SELECT column_id, sum(delta)
  FROM (
    SELECT unnest(added_column_ids), 1
    UNION ALL
    SELECT unnest(removed_column_ids), -1
  ) AS changes (column_id, delta)
  GROUP BY column_id
  HAVING sum(delta) <> 0
  ORDER BY column_id
  ON CONFLICT (column_id) DO UPDATE SET issue_count = counts.issue_count + excluded.issue_count;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER issues_count_inserts AFTER INSERT ON issues
REFERENCING NEW TABLE AS new_issues
FOR EACH STATEMENT EXECUTE FUNCTION update_column_issue_counts();
--> statement-breakpoint
CREATE TRIGGER issues_count_updates AFTER UPDATE ON issues
REFERENCING OLD TABLE AS old_issues NEW TABLE AS new_issues
FOR EACH STATEMENT EXECUTE FUNCTION update_column_issue_counts();
--> statement-breakpoint
CREATE TRIGGER issues_count_deletes AFTER DELETE ON issues
REFERENCING OLD TABLE AS old_issues
FOR EACH STATEMENT EXECUTE FUNCTION update_column_issue_counts();
