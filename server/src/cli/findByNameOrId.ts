import { getNameKey } from "../modules/spreadsheets/sheet";
import { CommandError } from "./commandError";

/** Ignores letter case. `noun` is also the command whose `list` shows the candidates. */
export function findByNameOrId<Candidate extends { id: string; name: string }>(
  candidates: readonly Candidate[],
  nameOrId: string,
  noun: "organization" | "group" | "member" | "invitation",
): Candidate {
  const key = getNameKey(nameOrId);
  // An ID wins, so that a record named after another's ID cannot make that ID ambiguous.
  const idMatch = candidates.find(({ id }) => id === key);
  const matches = idMatch ? [idMatch] : candidates.filter(({ name }) => getNameKey(name) === key);

  if (!matches[0]) throw new CommandError(`No ${noun} matches "${nameOrId}". See "${noun} list".`);
  if (matches.length > 1) {
    const ids = matches.map(({ id }) => id).join(", ");
    throw new CommandError(`More than one ${noun} matches "${nameOrId}". Use an ID: ${ids}`);
  }
  return matches[0];
}
