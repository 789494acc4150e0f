import type { TestServer } from "./testServer";

/** Reads the change feed to its end. Returns a function that reads the next page from there. */
export async function followChanges(server: TestServer, member: { orgId: string; uid: string }) {
  let cursor = "";
  async function readNextPage() {
    const { body } = await server.request("GET", `/orgs/${member.orgId}/changes?since=${cursor}`, {
      as: member,
    });
    cursor = body.cursor;
    return body;
  }

  while ((await readNextPage()).hasMore);
  return readNextPage;
}
