import { loadEnvironmentFile } from "../environmentFile";
import { runProgram } from "./program";

loadEnvironmentFile();

process.exitCode = await runProgram(process.argv.slice(2), {
  environment: process.env,
  // `npm run` changes to the package's directory and records the user's in INIT_CWD.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  printOutput: (text) => console.log(text),
  printMessage: (text) => console.error(text),
});
