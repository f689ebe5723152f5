import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

// Queries read a local database: they need no network, and only a mutation makes them stale.
function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }) {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
