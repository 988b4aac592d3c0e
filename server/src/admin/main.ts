import { exitWithError } from "../utils/exit-with-error.js";
import { runProgram } from "./program.js";

try {
  process.exitCode = await runProgram(process.argv.slice(2), process.env, console);
} catch (error) {
  exitWithError(error);
}
