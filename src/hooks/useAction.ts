import { useMutation } from '@tanstack/react-query';

/** Turns an asynchronous `action` into a press handler. A failure is reported to the user like a failed mutation. */
export function useAction(action: () => Promise<unknown>): () => void {
  const { mutate } = useMutation({ mutationFn: () => action() });
  return () => mutate();
}
