import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';

/** Queries read the local database: they run offline, and are stale only after a data change. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { dataChanges, reportError, translate } = useServices();
  const { showMessage } = useFeedback();

  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', staleTime: Infinity, retry: false },
          mutations: { networkMode: 'always', gcTime: 0 },
        },
        queryCache: new QueryCache({ onError: (error) => reportError(error) }),
        mutationCache: new MutationCache({
          onError(error, _variables, _result, mutation) {
            if (mutation.options.onError) return;
            reportError(error);
            showMessage(translate('common.actionFailed'));
          },
        }),
      }),
  );

  useEffect(() => {
    // A change of vehicles also affects these queries: they hold odometers and per-vehicle totals.
    const unsubscribe = dataChanges.subscribe(() => void queryClient.invalidateQueries({ queryKey: ['trips'] }));
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [dataChanges, queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
