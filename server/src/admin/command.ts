import { Option } from "commander";
import { z } from "zod";
import type { Executor } from "../database/client.js";
import { AdminError } from "./errors.js";
import type { Output } from "./output.js";

export interface AdminCommand {
  description: string;
  options: Option[];
  run: (transaction: Executor, optionValues: unknown) => Promise<Output>;
}

/** The commands of one noun, by verb. */
export type CommandGroup = Record<string, AdminCommand>;

/**
 * One zod schema per option drives its flag, its help text, its validation and the type that `run`
 * receives. The key `avatarUrl` becomes the flag `--avatar-url`.
 */
export function defineCommand<Shape extends Record<string, z.ZodType>>(definition: {
  description: string;
  options: Shape;
  run: (transaction: Executor, options: z.output<z.ZodObject<Shape>>) => Promise<Output>;
}): AdminCommand {
  return {
    description: definition.description,
    options: Object.entries(definition.options).map(([key, schema]) => createOption(key, schema)),
    run: (transaction, optionValues) => {
      const result = z.object(definition.options).safeParse(optionValues);
      if (!result.success) throw new AdminError(result.error.issues.map(describeIssue).join("; "));
      return definition.run(transaction, result.data);
    },
  };
}

/** For an update: throws unless at least one of the options in `changes` was given. */
export function assertHasChanges(changes: Record<string, unknown>): void {
  if (Object.values(changes).every((value) => value === undefined)) {
    throw new AdminError(
      `nothing to update; pass ${Object.keys(changes).map(getFlag).join(" or ")}`,
    );
  }
}

function createOption(key: string, schema: z.ZodType): Option {
  const isRequired = !schema.safeParse(undefined).success;
  const { description = "" } = z.toJSONSchema(schema, { io: "input" });
  return new Option(
    `${getFlag(key)} <value>`,
    isRequired ? `${description} (required)` : description,
  ).makeOptionMandatory(isRequired);
}

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  return `${getFlag(path.join())} ${message}`;
}

function getFlag(key: string): string {
  return `--${key.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
}
