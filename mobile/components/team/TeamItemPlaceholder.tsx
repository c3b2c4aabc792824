import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { t } from '@/services/i18n';
import { navigateBack } from '@/utils/navigation';

interface TeamItemPlaceholderProps {
  kind: 'member' | 'invite';
  query: UseQueryResult<unknown>;
}

/** Replaces a member or invite that `query` has not loaded yet, or no longer lists. */
export function TeamItemPlaceholder({ kind, query }: TeamItemPlaceholderProps): ReactNode {
  return (
    <ScrollBody>
      {query.data ? (
        <EmptyState
          icon="users"
          tone="purple"
          title={t(`team.${kind}.missingTitle`)}
          hint={t(`team.${kind}.missingHint`)}
          action={{ label: t('team.backToTeam'), onPress: navigateBack }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ScrollBody>
  );
}
