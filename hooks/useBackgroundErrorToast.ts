import { showToast } from "@/hooks/showToast";
import { useStackNavigation } from "@/hooks/useStackNavigation";

/** Returns an error handler that shows `message` only if the user has left the screen that shows the error inline. */
export function useBackgroundErrorToast(message: string): () => void {
  const navigation = useStackNavigation();
  return () => {
    if (!navigation.isFocused()) showToast(message);
  };
}
