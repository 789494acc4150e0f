import type { User } from "@/services/api/types";
import type { DeviceServices } from "@/services/device/deviceServices";
import type { IdentityCredential, IdentityProvider } from "@/services/device/identityProvider";
import { UserError } from "@/services/userError";

export type ProviderName = User["providers"][number];

export const PROVIDER_LABELS: Record<ProviderName, string> = { apple: "Apple", google: "Google" };

export const PROVIDER_NAMES = Object.keys(PROVIDER_LABELS) as ProviderName[];

function getProvider(device: DeviceServices, name: ProviderName): IdentityProvider {
  return name === "apple" ? device.appleSignIn : device.googleSignIn;
}

export async function listAvailableProviders(device: DeviceServices): Promise<ProviderName[]> {
  const availabilities = await Promise.all(
    PROVIDER_NAMES.map((name) => getProvider(device, name).isAvailable()),
  );
  return PROVIDER_NAMES.filter((_, providerIndex) => availabilities[providerIndex]);
}

/** Opens the provider's own prompt. Resolves to null when the user cancels. */
export async function requestCredential(
  device: DeviceServices,
  name: ProviderName,
): Promise<(IdentityCredential & { nonce: string }) | null> {
  try {
    const credential = await getProvider(device, name).signIn();
    return credential && { ...credential, nonce: credential.nonce ?? "" };
  } catch (cause) {
    const message = `${PROVIDER_LABELS[name]} could not sign you in. Try again.`;
    throw new UserError(message, { cause });
  }
}
