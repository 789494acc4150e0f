import type { ApiErrorBody } from "@/services/api/types";

export class HttpError extends Error {
  readonly body: ApiErrorBody;

  constructor(
    readonly status: number,
    code: string,
    message = code,
    details: Partial<ApiErrorBody> = {},
  ) {
    super(message);
    this.body = { code, message, ...details };
  }
}

export const createForbiddenError = () =>
  new HttpError(403, "forbidden", "You do not have access to this.");

export const createInvalidError = (message: string) =>
  new HttpError(422, "invalid_request", message);

export interface RouteInput {
  request: Request;
  params: Record<string, string>;
  query: URLSearchParams;
}

/** Returns a `Response`, a value to send as JSON, or undefined for 204. */
export type RouteHandler = (input: RouteInput) => unknown;

export function createJsonResponse(body: unknown, status = 200) {
  const headers = { "Content-Type": "application/json" };
  return new Response(JSON.stringify(body), { status, headers });
}

export class Router {
  private readonly routes: { pattern: RegExp; handler: RouteHandler }[] = [];

  /** `route` reads as in `GET /orgs/{org}/changes`. A later route replaces an earlier one. */
  add(route: string, handler: RouteHandler) {
    const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
    this.routes.unshift({ pattern, handler });
  }

  readonly fetch = async (request: Request) => {
    const url = new URL(request.url);
    try {
      for (const { pattern, handler } of this.routes) {
        const match = pattern.exec(`${request.method} ${url.pathname}`);
        if (!match) continue;
        const result = await handler({
          request,
          params: match.groups ?? {},
          query: url.searchParams,
        });
        if (result instanceof Response) return result;
        return result === undefined
          ? new Response(null, { status: 204 })
          : createJsonResponse(result);
      }
      throw new HttpError(404, "not_found");
    } catch (error) {
      if (error instanceof HttpError) return createJsonResponse(error.body, error.status);
      throw error;
    }
  };
}
