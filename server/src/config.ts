import { z } from "zod";

const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** Parses `a, b` as `["a", "b"]`. */
const listSchema = z
  .string()
  .default("")
  .transform((text) => text.split(",").flatMap((item) => item.trim() || []));

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(20),
  HOST: z.string().default("0.0.0.0"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** The address that users reach the server at. Links in mail and share links start with it. */
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, "")),
  /** Every signing and encryption key is derived from it. */
  SECRET_KEY: z.string().min(32),
  /** Browser origins that may call the API. The phone app needs none. */
  CORS_ORIGINS: listSchema.pipe(z.array(httpUrlSchema.transform((url) => new URL(url).origin))),
  /** Holds photos, videos and reports, unless `S3_BUCKET` is set. */
  MEDIA_DIRECTORY: z.string().default(".data/media"),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default("us-east-1"),
  /** The address of an S3-compatible store. Unset for Amazon S3. */
  S3_ENDPOINT: httpUrlSchema.optional(),
  /** Without both keys, the AWS SDK's default credential chain applies. */
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  /** How many reverse proxies in front of the server append to `X-Forwarded-For`. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  /** Without it, there is no password reset and only the command line can invite. */
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  /** Defaults to `no-reply` at the host of `PUBLIC_URL`. */
  MAIL_FROM: z.string().includes("@").optional(),
  /** The accepted audiences of Google identity tokens. Empty turns Google sign-in off. */
  GOOGLE_CLIENT_IDS: listSchema,
  /** Universal links need these two, and Sign in with Apple needs all four. */
  IOS_BUNDLE_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  /** The contents of the `.p8` file. Line breaks may be written as `\n`. */
  APPLE_PRIVATE_KEY: z
    .string()
    .startsWith("-----BEGIN PRIVATE KEY-----")
    .transform((pem) => pem.replaceAll("\\n", "\n"))
    .optional(),
  /** Android App Links need these two. */
  ANDROID_PACKAGE_NAME: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: listSchema.pipe(
    z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, "must be SHA-256, as AB:CD:…")),
  ),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name}: ${message}` : `${name} must be set`;
  });
  throw new Error(`Invalid configuration: ${problems.join("; ")}`);
}
