import { runProgram } from "../../src/admin/program.js";

/** Runs admin commands in this process. `command` is a noun and a verb; `flags` are its options. */
export function createAdminClient(databaseUrl: string) {
  async function run(command: string, flags: Record<string, string> = {}) {
    const args = Object.entries(flags).flatMap(([flag, value]) => [`--${flag}`, value]);
    const outputLines: string[] = [];
    const errorLines: string[] = [];
    const exitCode = await runProgram(
      [...command.split(" "), ...args],
      { DATABASE_URL: databaseUrl },
      { log: (text) => outputLines.push(text), error: (text) => errorLines.push(text) },
    );
    return { exitCode, stdout: outputLines.join("\n"), stderr: errorLines.join("\n") };
  }

  /** Returns the parsed `--json` output, and throws if the command fails. */
  async function runJson(command: string, flags: Record<string, string> = {}) {
    const { exitCode, stdout, stderr } = await run(`${command} --json`, flags);
    if (exitCode !== 0) throw new Error(stderr);
    return JSON.parse(stdout);
  }

  return { run, runJson };
}

/** The result of `run` for a command that is refused with `message`. */
export function buildFailure(message: string) {
  return { exitCode: 1, stdout: "", stderr: `error: ${message}` };
}
