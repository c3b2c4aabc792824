import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { t } from '@/services/i18n';
import { describeError } from '@/utils/errorMessages';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

type QueryStatus = Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => unknown };

interface QueryPlaceholderProps {
  query: QueryStatus;
  skeletonCardCount?: number;
}

/** What stands in for a query that has no data yet: loading, offline, or an error with a retry. */
export function QueryPlaceholder({ query, skeletonCardCount }: QueryPlaceholderProps): ReactNode {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('common.offline.title')}
        hint={t('common.offline.hint')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-triangle"
        tone="red"
        title={t('common.loadFailed')}
        hint={describeError(query.error)}
        action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: () => query.refetch() }}
      />
    );
  }
  return <Skeleton cardCount={skeletonCardCount} />;
}
