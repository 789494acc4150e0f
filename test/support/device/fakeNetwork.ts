import axios, { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from "axios";

import type { FileTransfer } from "@/services/device/fileTransfer";

import type { FakeDisk } from "./fakeDisk";

export type FetchHandler = (request: Request) => Response | Promise<Response>;

/** Calls `send` to reach the server. Throwing is a connection failure. */
export type RequestInterceptor = (
  request: Request,
  send: (request: Request) => Promise<Response>,
) => Response | Promise<Response>;

/** A pattern or substring for `METHOD /path`, as in `POST /media`. */
type RouteFilter = RegExp | string;

const MULTIPART_BOUNDARY = "torquemark-fake-boundary";

const getRoute = (request: Request) => `${request.method} ${new URL(request.url).pathname}`;

export class FakeNetwork {
  isOffline = false;
  /** `METHOD /path` of each request that reached the server, oldest first. */
  readonly deliveredRoutes: string[] = [];
  private readonly interceptors = new Set<RequestInterceptor>();

  constructor(
    private readonly fetchHandler: FetchHandler,
    private readonly disk: FakeDisk,
  ) {}

  /** Returns a function that removes the interceptor. */
  intercept(interceptor: RequestInterceptor) {
    this.interceptors.add(interceptor);
    return () => void this.interceptors.delete(interceptor);
  }

  interceptNext(routeFilter: RouteFilter, interceptor: RequestInterceptor) {
    const removeInterceptor = this.intercept((request, send) => {
      const route = getRoute(request);
      const isMatch =
        typeof routeFilter === "string" ? route.includes(routeFilter) : routeFilter.test(route);
      if (!isMatch) return send(request);
      removeInterceptor();
      return interceptor(request, send);
    });
  }

  /** The server never sees the next matching request. */
  dropNextRequest(routeFilter: RouteFilter) {
    this.interceptNext(routeFilter, () => Promise.reject(new Error("The request was dropped")));
  }

  /** The server handles the next matching request, and the app sees a connection failure. */
  dropNextResponse(routeFilter: RouteFilter) {
    this.interceptNext(routeFilter, async (request, send) => {
      await (await send(request)).arrayBuffer();
      throw new Error("The response was dropped");
    });
  }

  /** The app gets `response` to the next matching request, which the server never sees. */
  replaceNextResponse(routeFilter: RouteFilter, response: Response) {
    this.interceptNext(routeFilter, () => response);
  }

  private async send(request: Request, interceptors = [...this.interceptors]): Promise<Response> {
    if (this.isOffline) throw new Error("The device is offline");
    const [interceptor, ...remaining] = interceptors;
    if (interceptor) return interceptor(request, (next) => this.send(next, remaining));
    this.deliveredRoutes.push(getRoute(request));
    return this.fetchHandler(request);
  }

  private async sendAxiosRequest(config: InternalAxiosRequestConfig) {
    try {
      const response = await this.send(
        new Request(axios.getUri(config), {
          method: config.method?.toUpperCase(),
          headers: config.headers.toJSON(true) as Record<string, string>,
          body: config.data,
        }),
      );
      const { status, statusText } = response;
      const headers = Object.fromEntries(response.headers);
      return { config, status, statusText, headers, data: await response.text() };
    } catch (error) {
      const overrides = { message: "Network Error" };
      throw AxiosError.from(error, AxiosError.ERR_NETWORK, config, {}, undefined, overrides);
    }
  }

  /** Fails with the same error codes as the XMLHttpRequest adapter that a phone uses. */
  readonly httpAdapter: AxiosAdapter = async (config) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      if (!config.timeout) return;
      const message = `timeout of ${config.timeout}ms exceeded`;
      const code = config.transitional?.clarifyTimeoutError
        ? AxiosError.ETIMEDOUT
        : AxiosError.ECONNABORTED;
      timer = setTimeout(() => reject(new AxiosError(message, code, config, {})), config.timeout);
      // A request that a killed app left unanswered must not keep the test process alive.
      (timer as unknown as NodeJS.Timeout).unref();
    });
    const response = await Promise.race([this.sendAxiosRequest(config), timeout]).finally(() =>
      clearTimeout(timer),
    );
    if (!config.validateStatus || config.validateStatus(response.status)) return response;
    const code = response.status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
    const message = `Request failed with status code ${response.status}`;
    throw new AxiosError(message, code, config, {}, response);
  };

  readonly fileTransfer: FileTransfer = {
    upload: async ({ url, headers, uri, contentType, onProgress }) => {
      const body = Buffer.concat([
        Buffer.from(
          `--${MULTIPART_BOUNDARY}\r\n` +
            `Content-Disposition: form-data; name="file"; filename="${uri.split("/").pop()}"\r\n` +
            `Content-Type: ${contentType}\r\n\r\n`,
        ),
        this.disk.readFile(uri),
        Buffer.from(`\r\n--${MULTIPART_BOUNDARY}--\r\n`),
      ]);
      const multipartType = `multipart/form-data; boundary=${MULTIPART_BOUNDARY}`;
      const response = await this.send(
        new Request(url, {
          method: "POST",
          headers: { ...headers, "Content-Type": multipartType },
          body,
        }),
      );
      onProgress?.(body.length, body.length);
      return { status: response.status, body: await response.text() };
    },
    download: async ({ url, headers }) => {
      const response = await this.send(new Request(url, { headers }));
      const bytes = Buffer.from(await response.arrayBuffer());
      const uri = response.ok ? this.disk.writeTemporaryFile("download", bytes) : null;
      return { status: response.status, uri };
    },
  };
}
