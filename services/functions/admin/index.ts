import { parseArgs } from "node:util";

import { initializeApp } from "firebase-admin/app";
import { z } from "zod";

import {
  createClinic,
  grantStaffRole,
  issueCodes,
  removeLink,
  revokeStaffRole,
} from "./adminCommands";

const COMMANDS = new Map([
  ["create-clinic", createClinic],
  ["issue-codes", issueCodes],
  ["grant-staff", grantStaffRole],
  ["revoke-staff", revokeStaffRole],
  ["remove-link", removeLink],
]);

const USAGE = `Usage: npm run admin --workspace services/functions -- <command> --project <id> ...
  create-clinic --clinic <id> --name <name>
  issue-codes   --clinic <id> [--count 1] [--days 30]
  grant-staff   --clinic <id> --email <address>
  revoke-staff  --email <address>
  remove-link   --code <code>`;

async function runCommand(): Promise<string> {
  const optionNames = ["project", "clinic", "name", "count", "days", "email", "code"];
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(optionNames.map((name) => [name, { type: "string" } as const])),
  });
  const { project, ...options } = values;
  const command = COMMANDS.get(positionals.join(" "));
  if (!command || !project) throw new Error(USAGE);
  initializeApp({ projectId: project });
  return command(options);
}

runCommand().then(console.log, (error: Error) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
  process.exitCode = 1;
});
