import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { explainLoadError } from '@/src/i18n/i18n';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

const PULSE = {
  animationName: { from: { opacity: 0.3 }, to: { opacity: 0.6 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Animated.View
        role="progressbar"
        aria-label={t('common.loading')}
        style={useReducedMotion() ? undefined : PULSE}
      >
        <View className="h-5 w-1/2 rounded-lg bg-border" />
        <View className="mt-3 h-4 w-4/5 rounded-lg bg-border" />
      </Animated.View>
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
