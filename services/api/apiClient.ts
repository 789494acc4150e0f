import { create as createAxios, isAxiosError } from "axios";
import type {
  PathsWithMethod,
  OperationRequestBodyContent,
  SuccessResponseJSON,
} from "openapi-typescript-helpers";

import type { DeviceServices } from "@/services/device/deviceServices";
import type { UploadRequest } from "@/services/device/fileTransfer";
import { isStorageFullError } from "@/services/userError";

import { createResponseError, createTransientError } from "./apiError";
import type { paths } from "./schema";

const DEFAULT_TIMEOUT_MS = 10_000;

type Method = "get" | "post" | "put" | "patch" | "delete";
type Headers = Record<string, string>;
type Query = Record<string, string | undefined>;

type Operation<Path extends keyof paths, M extends Method> = NonNullable<paths[Path][M]>;
type ResponseBody<Path extends keyof paths, M extends Method> = SuccessResponseJSON<
  Extract<Operation<Path, M>, object>
>;

interface RequestOptions<Op> {
  params?: Op extends { parameters: { path: infer PathParameters } } ? PathParameters : never;
  query?: Op extends { parameters: { query?: infer QueryParameters } } ? QueryParameters : never;
  body?: OperationRequestBodyContent<Op>;
  timeoutMs?: number;
}

type UploadOptions<Op> = Pick<RequestOptions<Op>, "params" | "query"> &
  Pick<UploadRequest, "uri" | "contentType" | "onProgress">;

/** Every method rejects with an `ApiError`. Paths and bodies are typed by the OpenAPI file. */
export interface ApiClient {
  request<M extends Method, Path extends PathsWithMethod<paths, M>>(
    method: M,
    path: Path,
    options?: RequestOptions<Operation<Path, M>>,
  ): Promise<ResponseBody<Path, M>>;
  upload<Path extends PathsWithMethod<paths, "post">>(
    path: Path,
    options: UploadOptions<Operation<Path, "post">>,
  ): Promise<ResponseBody<Path, "post">>;
  /** Returns the URI of a temporary file. */
  downloadMedia(mediaPath: string, size?: "thumbnail"): Promise<string>;
}

/** Calls `send` with the authorization headers, and again if the access token had expired. */
export type Authorizer = <Result>(send: (headers: Headers) => Promise<Result>) => Promise<Result>;

export const authorizeAnonymously: Authorizer = (send) => send({});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function readResponse<Body>(status: number, text: string): Body {
  const body = parseJson(text);
  const isSuccess = status === 204 || (status >= 200 && status < 300 && body !== undefined);
  if (!isSuccess) throw createResponseError(status, body);
  return body as Body;
}

function throwConnectionError(error: unknown): never {
  const isTimeout = isAxiosError(error) && error.code === "ETIMEDOUT";
  throw createTransientError(isTimeout ? "timeout" : "offline");
}

function throwDownloadError(error: unknown): never {
  if (isStorageFullError(error)) throw error;
  throwConnectionError(error);
}

export function createApiClient(device: DeviceServices, authorize: Authorizer): ApiClient {
  const http = createAxios({
    baseURL: device.apiUrl,
    adapter: device.httpAdapter,
    responseType: "text",
    validateStatus: null,
    transitional: { clarifyTimeoutError: true, forcedJSONParsing: false },
  });

  function buildUrl(path: string, options: { params?: unknown; query?: unknown }): string {
    const params = (options.params ?? {}) as Record<string, string>;
    const url = path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(params[name] ?? ""));
    return http.getUri({ url, params: options.query as Query });
  }

  return {
    request: (method, path, options = {}) =>
      authorize(async (headers) => {
        const response = await http
          .request<string>({
            method,
            url: buildUrl(path, options),
            headers,
            data: options.body,
            timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
          })
          .catch(throwConnectionError);
        return readResponse(response.status, response.data);
      }),

    upload: (path, { uri, contentType, onProgress, ...options }) =>
      authorize(async (headers) => {
        const response = await device.fileTransfer
          .upload({ url: buildUrl(path, options), headers, uri, contentType, onProgress })
          .catch(throwConnectionError);
        return readResponse(response.status, response.body);
      }),

    downloadMedia: (mediaPath, size) =>
      authorize(async (headers) => {
        const url = buildUrl(`/media/${mediaPath}`, { query: { size } });
        const { status, uri } = await device.fileTransfer
          .download({ url, headers })
          .catch(throwDownloadError);
        if (uri !== null) return uri;

        // A download exposes no error body, so the code is derived from the status.
        const code = status === 401 ? "unauthorized" : "media_unavailable";
        throw createResponseError(status, { code, message: "This file is not available." });
      }),
  };
}
