import type { Command } from "commander";

import type { OrganizationTransaction } from "../../database/organizationTransaction";
import { createGroup, deleteGroup, listGroups, renameGroup } from "../../modules/groups/groups";
import { listMembers } from "../../modules/members/members";
import { nameSchema } from "../../schemas/primitives";
import { findByNameOrId } from "../findByNameOrId";
import type { OperatorSession } from "../operatorSession";
import { addOrganizationCommand, createParser, type OrganizationOption } from "../options";
import { printTable } from "../terminal";

async function findGroupId(
  transaction: OrganizationTransaction,
  nameOrId: string,
): Promise<string> {
  return findByNameOrId(await listGroups(transaction), nameOrId, "group").id;
}

async function listGroupRows(transaction: OrganizationTransaction): Promise<string[][]> {
  const members = await listMembers(transaction);
  return (await listGroups(transaction)).map(({ id, name }) => {
    const memberCount = members.filter(({ groupIds }) => groupIds.includes(id)).length;
    return [name, `${memberCount}`, id];
  });
}

export function addGroupCommands(program: Command, session: OperatorSession): void {
  const { terminal } = session;
  const command = program.command("group").description("create, list, rename and delete groups");

  addOrganizationCommand(command, "create", "create a group")
    .argument("<name>", "the group's name", createParser(nameSchema))
    .action(async (name: string, options: OrganizationOption) => {
      const { id } = await session.writeTo(options, (transaction) =>
        createGroup(transaction, name),
      );
      terminal.printOutput(`Created ${name} (${id}).`);
    });

  addOrganizationCommand(command, "list", "list the groups").action(
    async (options: OrganizationOption) =>
      printTable(
        terminal,
        ["NAME", "MEMBERS", "ID"],
        await session.writeTo(options, listGroupRows),
      ),
  );

  addOrganizationCommand(command, "rename", "rename a group")
    .argument("<group>", "the group's name or ID")
    .argument("<new-name>", "the new name", createParser(nameSchema))
    .action(async (nameOrId: string, newName: string, options: OrganizationOption) => {
      await session.writeTo(options, async (transaction) =>
        renameGroup(transaction, await findGroupId(transaction, nameOrId), newName),
      );
      terminal.printOutput(`Renamed ${nameOrId} to ${newName}.`);
    });

  addOrganizationCommand(command, "delete", "take every member out of a group and delete it")
    .argument("<group>", "the group's name or ID")
    .action(async (nameOrId: string, options: OrganizationOption) => {
      await session.writeTo(options, async (transaction) =>
        deleteGroup(transaction, await findGroupId(transaction, nameOrId)),
      );
      terminal.printOutput(`Deleted ${nameOrId}.`);
    });
}
