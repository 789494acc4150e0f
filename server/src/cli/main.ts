import { loadEnvironmentFile } from "../environmentFile";
import { runProgram } from "./program";
import { createProcessTerminal } from "./terminal";

loadEnvironmentFile();

process.exitCode = await runProgram(process.argv.slice(2), createProcessTerminal(process.env));
