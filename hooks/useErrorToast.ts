import { useToast } from "@/components/ui";
import { getErrorMessage } from "@/services/userError";

/** Returns a `catch` handler that shows the error as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast({ message: getErrorMessage(error), tone: "danger" });
}
