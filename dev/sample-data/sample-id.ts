import { createHash } from "node:crypto";

/** Derives a stable UUID from a record's kind and name, e.g. getSampleId("issue", "OPS-42"). */
export function getSampleId(kind: string, ...nameParts: (string | number)[]): string {
  const hex = createHash("sha256")
    .update([kind, ...nameParts].join("/"))
    .digest("hex");
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, "$1-$2-4$3-8$4-$5");
}
