import type { InviteRead } from '@jaras/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { formatFutureInstant } from '@/utils/dateFormat';

export function PendingInvites({ query }: { query: UseQueryResult<InviteRead[]> }): ReactNode {
  const { storeTimezone } = useMembership();
  if (query.data?.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('team.pendingInvites')} />
      {!query.data && <QueryPlaceholder query={query} skeletonCardCount={1} />}
      {query.data?.map(({ id, code, email, expiresAt }) => (
        <NavigationRow
          key={id}
          icon={email ? 'mail' : 'key'}
          tone="amber"
          title={joinParts(code, email)}
          subtitle={t('team.invite.expiry', {
            time: formatFutureInstant(expiresAt, storeTimezone),
          })}
          onPress={() => router.push(`/team/invites/${id}`)}
        />
      ))}
    </>
  );
}
