import { useEffect, useState } from 'react';
import { queryClient } from '@/hooks/data/query-client';

/** True until the queries that started with this component's children have all answered. */
export function useFirstLoad(): boolean {
  const [loading, setLoading] = useState(true);
  useEffect(() => {
    if (!loading) return;
    const check = (): void => {
      if (queryClient.isFetching() === 0) setLoading(false);
    };
    check();
    return queryClient.getQueryCache().subscribe(({ type }) => type === 'updated' && check());
  }, [loading]);
  return loading;
}
