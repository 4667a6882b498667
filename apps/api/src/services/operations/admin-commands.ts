import { resolve } from "node:path";
import { id, PLANS, type Plan } from "@ledger/shared";
import { SetupError } from "../../config/settings";
import { listAllWorkspaces, setPlan, type WorkspaceUsage } from "../fleet";
import { backUp } from "./backup";
import type { Manifest } from "./backup-folder";
import { restore } from "./restore";

export const USAGE = `Usage: marine-ledger [admin <command>]

With no arguments, serves the API and the web app. Settings come from the environment or .env.

  admin workspaces                        List the workspaces with their plans and use
  admin set-plan <workspace id> <plan>    Put a workspace on the plan ${PLANS.join(", ")}
  admin backup <new folder>               Copy the database and the files
  admin restore <folder>                  Fill an empty set-up from a backup`;

export type AdminCommand =
  | { name: "workspaces" }
  | { name: "set-plan"; workspaceId: string; plan: Plan }
  | { name: "backup" | "restore"; folder: string };

/** `from` is where the operator stands, which a running server cannot know. */
export function parseAdminCommand([name, ...words]: string[], from: string): AdminCommand {
  const [first = "", second = ""] = words;
  if (name === "workspaces" && words.length === 0) return { name };
  if ((name === "backup" || name === "restore") && words.length === 1) return { name, folder: resolve(from, first) };
  if (name !== "set-plan" || words.length !== 2) throw new SetupError(USAGE);
  const plan = PLANS.find((plan) => plan === second.toLowerCase());
  if (!plan) throw new SetupError(`"${second}" is not a plan. The plans are ${PLANS.join(", ")}.`);
  const workspaceId = id.safeParse(first).data;
  if (!workspaceId) throw new SetupError(`"${first}" is not a workspace id. "admin workspaces" lists them.`);
  return { name, workspaceId, plan };
}

/** A name is a user's text, and must not steer the operator's terminal. */
const printable = (text: string): string => text.replace(/\p{Cc}/gu, " ");

const describeUse = ({ vesselsUsed, vesselLimit, seatsUsed, seatLimit }: WorkspaceUsage): string =>
  `${vesselsUsed}/${vesselLimit} vessels, ${seatsUsed}/${seatLimit} seats`;

const describeBackup = ({ tables, files }: Manifest): string =>
  `${Object.keys(tables).length} tables and ${Object.keys(files).length} files`;

async function describeWorkspaces(): Promise<string> {
  const lines = (await listAllWorkspaces()).map((workspace) => {
    const { id, plan, name, adminEmails, purgeAt } = workspace;
    const purge = purgeAt ? `, to be purged on ${purgeAt.slice(0, 10)}` : "";
    return printable(
      `${id}  ${plan.padEnd(5)}  ${describeUse(workspace)}  ${name} (${adminEmails.join(", ")})${purge}`,
    );
  });
  return lines.join("\n") || "There are no workspaces.";
}

/** Gives what to tell the operator. */
export async function performAdminCommand(command: AdminCommand): Promise<string> {
  switch (command.name) {
    case "workspaces":
      return describeWorkspaces();
    case "set-plan": {
      const workspace = await setPlan(command.workspaceId, command.plan);
      if (!workspace) throw new SetupError(`There is no workspace ${command.workspaceId}.`);
      return `${printable(workspace.name)} is now on the ${workspace.plan} plan: ${describeUse(workspace)}.`;
    }
    case "backup":
      return `Backed up ${describeBackup(await backUp(command.folder))} to ${command.folder}`;
    case "restore": {
      const manifest = await restore(command.folder);
      return `Restored ${describeBackup(manifest)}, as of ${manifest.createdAt}.`;
    }
  }
}
