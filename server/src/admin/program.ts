import { Command, CommanderError } from "commander";
import { loadDatabaseUrl } from "../config.js";
import { closeDatabase, openDatabase } from "../database/client.js";
import type { AdminCommand, CommandGroup } from "./command.js";
import { boardCommands } from "./commands/board.js";
import { columnCommands } from "./commands/column.js";
import { labelCommands } from "./commands/label.js";
import { memberCommands } from "./commands/member.js";
import { organisationCommands } from "./commands/organisation.js";
import { projectCommands } from "./commands/project.js";
import { timeEntryCommands } from "./commands/time-entry.js";
import { typeCommands } from "./commands/type.js";
import { userAccessCommands } from "./commands/user-access.js";
import { userCommands } from "./commands/user.js";
import { describeError } from "./errors.js";
import { formatOutput, removeControlCharacters } from "./output.js";

const COMMAND_GROUPS: Record<string, CommandGroup> = {
  organisation: organisationCommands,
  user: { ...userCommands, ...userAccessCommands },
  project: projectCommands,
  member: memberCommands,
  board: boardCommands,
  column: columnCommands,
  label: labelCommands,
  type: typeCommands,
  "time-entry": timeEntryCommands,
};

type Printer = Record<"log" | "error", (text: string) => void>;

/** Runs the command that `args` names, and returns the exit code. */
export async function runProgram(
  args: string[],
  environment: NodeJS.ProcessEnv,
  printer: Printer,
): Promise<number> {
  try {
    await createProgram(environment, printer).parseAsync(args, { from: "user" });
    return 0;
  } catch (error) {
    // Commander has already printed its help or its message.
    if (error instanceof CommanderError) return error.exitCode;
    const message = describeError(error);
    if (message === undefined) throw error;
    printer.error(`error: ${removeControlCharacters(message)}`);
    return 1;
  }
}

function createProgram(environment: NodeJS.ProcessEnv, printer: Printer): Command {
  const program = new Command("admin")
    .description("Administers the Tessera database at DATABASE_URL.")
    .option("--json", "print the result as JSON")
    .exitOverride()
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({
      writeOut: (text) => printer.log(text.trimEnd()),
      writeErr: (text) => printer.error(text.trimEnd()),
    });

  for (const [noun, commands] of Object.entries(COMMAND_GROUPS)) {
    const group = program.command(noun).summary(Object.keys(commands).join(", "));
    for (const [verb, command] of Object.entries(commands)) {
      const subcommand = group.command(verb).description(command.description);
      for (const option of command.options) subcommand.addOption(option);
      subcommand.action(async (optionValues: unknown) => {
        const output = await runInTransaction(loadDatabaseUrl(environment), command, optionValues);
        printer.log(formatOutput(output, program.getOptionValue("json") === true));
      });
    }
  }
  return program;
}

async function runInTransaction(databaseUrl: string, command: AdminCommand, optionValues: unknown) {
  const database = openDatabase(databaseUrl);
  try {
    return await database.transaction((transaction) => command.run(transaction, optionValues));
  } finally {
    await closeDatabase(database);
  }
}
