type OutputRecord = Record<string, string | number | boolean | null>;

/** A record, a list of records, or a document that is printed unchanged. */
export type Output = OutputRecord | OutputRecord[] | string;

export function formatOutput(output: Output, isJson: boolean): string {
  if (typeof output === "string") return output;
  if (isJson) return JSON.stringify(output, null, 2);
  if (!Array.isArray(output)) return formatTable(Object.entries(output));
  if (!output[0]) return "No records.";
  return formatTable([Object.keys(output[0]), ...output.map((record) => Object.values(record))]);
}

/** Keeps users' text from breaking a line or sending escape sequences to the terminal. */
export function removeControlCharacters(text: string): string {
  return text.replace(/\p{Cc}+/gu, " ");
}

function formatTable(rows: OutputRecord[string][][]): string {
  const textRows = rows.map((row) =>
    row.map((value) => removeControlCharacters(String(value ?? "-"))),
  );
  const columnWidths: number[] = [];
  for (const row of textRows) {
    for (const [index, text] of row.entries()) {
      columnWidths[index] = Math.max(columnWidths[index] ?? 0, text.length);
    }
  }
  return textRows
    .map((row) =>
      row
        .map((text, index) => text.padEnd(columnWidths[index] ?? 0))
        .join("  ")
        .trimEnd(),
    )
    .join("\n");
}
