import { Option, type Command } from "commander";

import { ROLES, type Role } from "@domain/permissions";

import type { OrganizationTransaction } from "../../database/organizationTransaction";
import { emailSchema } from "../../modules/auth/credentialSchemas";
import { listGroups } from "../../modules/groups/groups";
import { createInvitation } from "../../modules/invitations/invitations";
import {
  listMembers,
  removeMember,
  resetMemberTotp,
  updateMember,
} from "../../modules/members/members";
import type { MemberDetail } from "../../modules/members/schemas";
import type { Group } from "../../schemas/organization";
import { CommandError, EXIT_CODES } from "../commandError";
import { deliverInvitation } from "../deliverInvitation";
import { findByNameOrId } from "../findByNameOrId";
import type { OperatorSession } from "../operatorSession";
import { addOrganizationCommand, createParser, type OrganizationOption } from "../options";
import { printTable } from "../terminal";

interface InviteOptions extends OrganizationOption {
  role: Role;
  group?: string[];
  sendEmail: boolean;
}

interface UpdateOptions extends OrganizationOption {
  role?: Role;
  addGroup?: string[];
  removeGroup?: string[];
}

function appendValue(value: string, previousValues: string[] = []): string[] {
  return [...previousValues, value];
}

function findGroupIds(groups: readonly Group[], namesOrIds: string[] = []): string[] {
  return namesOrIds.map((nameOrId) => findByNameOrId(groups, nameOrId, "group").id);
}

async function findMember(
  transaction: OrganizationTransaction,
  emailOrId: string,
): Promise<MemberDetail> {
  const candidates = (await listMembers(transaction)).map((member) => ({
    id: member.uid,
    name: member.email,
    member,
  }));
  return findByNameOrId(candidates, emailOrId, "member").member;
}

function printMembers(session: OperatorSession, members: MemberDetail[], groups: Group[]): void {
  const rows = members.map(({ displayName, email, role, groupIds, totpEnrolled, uid }) => {
    const groupNames = groups.filter(({ id }) => groupIds.includes(id)).map(({ name }) => name);
    return [
      displayName,
      email,
      role,
      groupNames.join(", ") || "-",
      totpEnrolled ? "on" : "off",
      uid,
    ];
  });
  printTable(session.terminal, ["NAME", "EMAIL", "ROLE", "GROUPS", "TWO-FACTOR", "ID"], rows);
}

async function runInvite(
  session: OperatorSession,
  email: string,
  options: InviteOptions,
): Promise<void> {
  const created = await session.writeTo(options, async (transaction) => {
    const groupIds = findGroupIds(await listGroups(transaction), options.group);
    return createInvitation(transaction, { email, role: options.role, groupIds });
  });
  await deliverInvitation(session, created, options.sendEmail);
}

async function runUpdate(
  session: OperatorSession,
  emailOrId: string,
  options: UpdateOptions,
): Promise<void> {
  if (!options.role && !options.addGroup && !options.removeGroup) {
    throw new CommandError("Give --role, --add-group or --remove-group.", EXIT_CODES.usage);
  }
  const result = await session.writeTo(options, async (transaction) => {
    const member = await findMember(transaction, emailOrId);
    const groups = await listGroups(transaction);
    const removedIds = findGroupIds(groups, options.removeGroup);
    const groupIds = [
      ...member.groupIds.filter((id) => !removedIds.includes(id)),
      ...findGroupIds(groups, options.addGroup),
    ];
    return {
      member: await updateMember(transaction, member.uid, { role: options.role, groupIds }),
      groups,
    };
  });
  printMembers(session, [result.member], result.groups);
}

export function addMemberCommands(program: Command, session: OperatorSession): void {
  const command = program.command("member").description("invite, list, update and remove members");

  addOrganizationCommand(
    command,
    "invite",
    "print an invitation link, and email it if SMTP is set up",
  )
    .argument("<email>", "the address to invite", createParser(emailSchema))
    .addOption(new Option("--role <role>", "the role").choices(ROLES).default("technician"))
    .option("--group <name-or-id>", "a group to join (repeatable)", appendValue)
    .option("--no-send-email", "only print the link")
    .action((email: string, options: InviteOptions) => runInvite(session, email, options));

  addOrganizationCommand(command, "list", "list the members").action(
    (options: OrganizationOption) =>
      session.writeTo(options, async (transaction) =>
        printMembers(session, await listMembers(transaction), await listGroups(transaction)),
      ),
  );

  addOrganizationCommand(command, "update", "change a member's role or groups")
    .argument("<member>", "the member's email or ID")
    .addOption(new Option("--role <role>", "the new role").choices(ROLES))
    .option("--add-group <name-or-id>", "a group to join (repeatable)", appendValue)
    .option("--remove-group <name-or-id>", "a group to leave (repeatable)", appendValue)
    .action((emailOrId: string, options: UpdateOptions) => runUpdate(session, emailOrId, options));

  addOrganizationCommand(command, "remove", "end a member's access; history keeps their name")
    .argument("<member>", "the member's email or ID")
    .action(async (emailOrId: string, options: OrganizationOption) => {
      await session.writeTo(options, async (transaction) =>
        removeMember(transaction, (await findMember(transaction, emailOrId)).uid),
      );
      session.terminal.printOutput(`Removed ${emailOrId}.`);
    });

  addOrganizationCommand(command, "reset-totp", "remove a member's second factor and sign them out")
    .argument("<member>", "the member's email or ID")
    .action(async (emailOrId: string, options: OrganizationOption) => {
      await session.writeTo(options, async (transaction) =>
        resetMemberTotp(transaction, (await findMember(transaction, emailOrId)).uid),
      );
      session.terminal.printOutput(`Reset two-factor authentication of ${emailOrId}.`);
    });
}
