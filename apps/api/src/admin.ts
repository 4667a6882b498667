import { existsSync } from "node:fs";
import { join } from "node:path";
import { loadSettings, SetupError } from "./config/settings";
import { sendCommand } from "./lib/control-socket";
import { sqlTransaction } from "./lib/database";
import { migrate } from "./lib/database/migrate";
import { performAdminCommand, type AdminCommand } from "./services/operations/admin-commands";
import { openStorage } from "./services/operations/storage";

/** A running server has the embedded database to itself, so the command goes to it. Otherwise it is done here. */
export async function runAdmin(
  command: AdminCommand,
  environment: Record<string, string | undefined>,
): Promise<string> {
  const { DATABASE_URL, DATA_DIR } = loadSettings(environment);
  const restoring = command.name === "restore";
  if (!DATABASE_URL) {
    const answer = await sendCommand(command);
    if (answer !== undefined) return answer;
    // A mistyped folder must not pass for an empty ledger, least of all in a nightly backup.
    if (!restoring && !existsSync(join(DATA_DIR, "database"))) {
      throw new SetupError(`DATA_DIR: there is no database in ${DATA_DIR}. Give the same settings as to the server.`);
    }
  }
  const closeStorage = await openStorage();
  try {
    // A restore brings the schema first to its backup's release. A backup takes it as it is, as before an upgrade.
    if (!restoring) await sqlTransaction((client) => migrate(client, command.name === "backup" ? [] : undefined));
    return await performAdminCommand(command);
  } finally {
    await closeStorage();
  }
}
