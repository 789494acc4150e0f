import { randomUUID } from "node:crypto";

import type { Command } from "commander";

import { emailSchema } from "../../modules/auth/credentialSchemas";
import { createInvitation } from "../../modules/invitations/invitations";
import { recordStoredFiles } from "../../modules/media/uploadMedia";
import { createOrganization } from "../../modules/organizationCreation/createOrganization";
import { updateOrganization } from "../../modules/organizationSettings/settings";
import { getNameKey } from "../../modules/spreadsheets/sheet";
import { nameSchema } from "../../schemas/primitives";
import { CommandError, EXIT_CODES } from "../commandError";
import { deliverInvitation } from "../deliverInvitation";
import type { OperatorSession } from "../operatorSession";
import { addOrganizationCommand, createParser, type OrganizationOption } from "../options";
import { storeLogo } from "../storeLogo";
import { printTable } from "../terminal";

interface CreateOptions {
  name: string;
  adminEmail: string;
  requireTotp?: boolean;
  sendEmail: boolean;
}

interface UpdateOptions extends OrganizationOption {
  name?: string;
  requireTotp?: boolean;
  /** False with `--no-logo`. */
  logo?: string | false;
}

function printOrganizations(
  session: OperatorSession,
  organizations: { id: string; name: string; requireTotp: boolean; logoPath: string | null }[],
): void {
  const rows = organizations.map(({ id, name, requireTotp, logoPath }) => [
    name,
    requireTotp ? "required" : "optional",
    logoPath ? "yes" : "no",
    id,
  ]);
  printTable(session.terminal, ["NAME", "TWO-FACTOR", "LOGO", "ID"], rows);
}

async function runCreate(
  session: OperatorSession,
  { name, adminEmail, requireTotp, sendEmail }: CreateOptions,
): Promise<void> {
  const organizations = await session.listOrganizations();
  if (organizations.some((organization) => getNameKey(organization.name) === getNameKey(name))) {
    throw new CommandError(
      `An organization named "${name}" exists. For a new link, use "member invite".`,
    );
  }

  const orgId = randomUUID();
  const { content, invitation } = await session.write(orgId, async (transaction) => ({
    content: await createOrganization(transaction, { name, requireTotp }),
    invitation: await createInvitation(transaction, { email: adminEmail, role: "admin" }),
  }));
  session.terminal.printOutput(
    `Created ${name} (${orgId}) with ${content.templates.length} checklists and ${content.rootCauses.length} causes.`,
  );
  await deliverInvitation(session, invitation, sendEmail);
}

async function runUpdate(
  session: OperatorSession,
  { organization, name, requireTotp, logo }: UpdateOptions,
): Promise<void> {
  if (name === undefined && requireTotp === undefined && logo === undefined) {
    throw new CommandError("Give --name, --[no-]require-totp or --[no-]logo.", EXIT_CODES.usage);
  }
  const orgId = await session.findOrgId(organization);
  const logoFile = logo ? await storeLogo(session, orgId, logo) : undefined;

  const updated = await session.write(orgId, async (transaction) => {
    if (logoFile) await recordStoredFiles(transaction, [logoFile]);
    const logoPath = logo === false ? null : logoFile?.remotePath;
    return updateOrganization(transaction, { name, requireTotp, logoPath });
  });
  printOrganizations(session, [updated]);
}

export function addOrganizationCommands(program: Command, session: OperatorSession): void {
  const command = program
    .command("organization")
    .description("create, list and update organizations");

  command
    .command("create")
    .description("create an organization with starter checklists and causes, and invite its admin")
    .requiredOption(
      "--name <name>",
      "the name shown in the app and on reports",
      createParser(nameSchema),
    )
    .requiredOption("--admin-email <email>", "the first admin's address", createParser(emailSchema))
    .option("--require-totp", "require two-factor authentication of every member")
    .option("--no-send-email", "only print the invitation link")
    .action((options: CreateOptions) => runCreate(session, options));

  command
    .command("list")
    .description("list the organizations")
    .action(async () => printOrganizations(session, await session.listOrganizations()));

  addOrganizationCommand(
    command,
    "update",
    "change the name, the two-factor requirement or the logo",
  )
    .option("--name <name>", "the new name", createParser(nameSchema))
    .option("--require-totp", "require two-factor authentication of every member")
    .option("--no-require-totp", "make two-factor authentication optional")
    .option("--logo <file>", "a PNG or JPEG image for the reports")
    .option("--no-logo", "remove the logo")
    .action((options: UpdateOptions) => runUpdate(session, options));
}
