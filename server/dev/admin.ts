import { runProgram } from "../src/cli/program";
import { createProcessTerminal } from "../src/cli/terminal";
import { loadEnvironmentFile } from "../src/environmentFile";
import { loadDevEnvironment } from "./devEnvironment";

// `npm start` in this directory reads `server/.env`, so that file wins where it exists.
loadEnvironmentFile();

const terminal = createProcessTerminal(loadDevEnvironment());
process.exitCode = await runProgram(process.argv.slice(2), terminal);
