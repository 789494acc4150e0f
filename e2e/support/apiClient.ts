import { type AccountName, type Credentials, getCredentials } from "./accounts";

/** Signs in over HTTP, to arrange data as that user. `{org}` in a path is their organization. */
export async function createApiClient(apiUrl: string, account: AccountName | Credentials) {
  const headers: Record<string, string> = { "Content-Type": "application/json" };
  let orgId = "";

  async function request(method: string, path: string, body?: unknown) {
    const url = apiUrl + path.replace("{org}", orgId);
    const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  const { accessToken } = await request("POST", "/auth/login", getCredentials(account));
  headers.Authorization = `Bearer ${accessToken}`;
  orgId = (await request("GET", "/me/memberships")).memberships[0]?.orgId;
  return { orgId, request };
}
