import * as z from "zod/mini";

import { ASSET_KINDS } from "@/domain/asset";
import { LIMITS } from "@/domain/limits";

function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.trim(), z.maxLength(maxLength, `Use at most ${maxLength} characters`));
}

const nameSchema = createTextSchema(LIMITS.nameLength);

export const assetFormSchema = z.object({
  kind: z.enum(ASSET_KINDS),
  brand: nameSchema.check(z.minLength(1, "Enter the brand")),
  model: nameSchema.check(z.minLength(1, "Enter the model")),
  serial: nameSchema.check(z.minLength(1, "Enter the serial")),
  qrValue: createTextSchema(LIMITS.codeLength),
  name: nameSchema,
  location: nameSchema,
  customerName: nameSchema,
});

export type AssetFormValues = z.infer<typeof assetFormSchema>;
