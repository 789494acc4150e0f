import type { Command } from "commander";

import { finishRestore } from "../../modules/maintenance/finishRestore";
import type { OperatorSession } from "../operatorSession";

export function addDatabaseCommands(program: Command, session: OperatorSession): void {
  program
    .command("database")
    .description("finish restoring a backup")
    .command("finish-restore")
    .description("sign everyone out and make every phone download the restored data")
    .action(async () => {
      await finishRestore((await session.getDependencies()).pool);
      session.terminal.printOutput(
        "Every phone will sign in again, send its unsent work and download the restored data.",
      );
    });
}
