import type { Backend, Login } from "./backend";

export type ApiCaller = Awaited<ReturnType<typeof createApiCaller>>;

export async function sendRequest(
  backend: Backend,
  route: string,
  { body, headers }: { body?: unknown; headers?: Record<string, string> } = {},
) {
  const [method, path] = route.split(" ");
  const response = await backend.fetch(
    new Request(`${backend.apiUrl}${path}`, {
      method,
      headers: { ...(body ? { "Content-Type": "application/json" } : {}), ...headers },
      body: body ? JSON.stringify(body) : undefined,
    }),
  );
  const text = await response.text();
  const isJson = response.headers.get("Content-Type")?.includes("json");
  return { status: response.status, body: isJson ? JSON.parse(text) : text };
}

/** Returns a function that calls the API as this user, as in `call("GET /me")`. */
export async function createApiCaller(backend: Backend, { email, password }: Login) {
  const { body: tokens } = await sendRequest(backend, "POST /auth/login", {
    body: { email, password },
  });
  return (route: string, body?: unknown, headers: Record<string, string> = {}) =>
    sendRequest(backend, route, {
      body,
      headers: { Authorization: `Bearer ${tokens.accessToken}`, ...headers },
    });
}
