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
