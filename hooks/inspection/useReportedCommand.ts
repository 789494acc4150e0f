import { useErrorToast } from "@/hooks/useErrorToast";
import { useLocalCommand } from "@/hooks/useLocalCommand";

/** Returns a function that runs a command, reports a failure in a toast, and resolves to success. */
export function useReportedCommand(): (command: () => Promise<unknown>) => Promise<boolean> {
  const showError = useErrorToast();
  const { mutateAsync } = useLocalCommand((command: () => Promise<unknown>) => command());

  return async (command) => {
    try {
      await mutateAsync(command);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
