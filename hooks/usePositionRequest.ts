import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/hooks/useServices";
import type { Position } from "@/lib/logTypes";
import { requestPosition } from "@/lib/position";

type PositionRequest = { startRequest(): void; isPending: boolean; errorMessage: string | null };

export function usePositionRequest(onPosition: (position: Position) => void): PositionRequest {
  const { locationService } = useServices();
  const { mutate, isPending, isError, data } = useMutation({ mutationFn: () => requestPosition(locationService) });

  function startRequest(): void {
    // A callback passed to `mutate` is dropped on unmount, so a position that arrives after Save is ignored.
    mutate(undefined, { onSuccess: (position) => position && onPosition(position) });
  }

  function getErrorMessage(): string | null {
    if (isError) return "Couldn’t find your position. Try again in the open, or type a place name.";
    return data === null ? "Location off. Type a place name instead." : null;
  }

  return { startRequest, isPending, errorMessage: getErrorMessage() };
}
