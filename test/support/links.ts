import { act } from "@testing-library/react-native";
import { Linking } from "react-native";

/** The next start of the app is by this link. */
export function setInitialLink(url: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
}

/** Delivers a link to the running app. */
export async function openLink(url: string) {
  const listeners = jest
    .mocked(Linking.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener({ url })));
}
