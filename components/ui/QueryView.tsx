import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { explainLoadError } from '@/src/i18n/i18n';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Pulse } from './Motion';

export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View role="progressbar" aria-label={t('common.loading')}>
        <Pulse>
          <View className="h-5 w-1/2 rounded-lg bg-border" />
          <View className="mt-3 h-4 w-4/5 rounded-lg bg-border" />
        </Pulse>
      </View>
    </Card>
  );
}

export function LoadError({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={TriangleAlert} title={t('common.loadFailedTitle')} message={explainLoadError(error)}>
      <Button title={t('common.retry')} variant="tinted" onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryViewProps<T> {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}

/** Shows a query's data, or that it is loading or has failed. A failure never passes for "no data". */
export function QueryView<T>({ query, children }: QueryViewProps<T>): ReactNode {
  if (query.isError) return <LoadError error={query.error} onRetry={query.refetch} />;
  return query.isPending ? <Skeleton /> : children(query.data);
}
