import type { StoreRead } from '@jaras/api-client';
import type { ReactNode } from 'react';

import { PrepSettingsFields } from '@/components/preparation/PrepSettingsFields';
import { PrepStatsSection } from '@/components/preparation/PrepStatsSection';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { usePrepSettingsForm } from '@/hooks/preparation/usePrepSettingsForm';
import { usePrepStats } from '@/hooks/preparation/usePrepStats';
import { useStore } from '@/hooks/store/useStore';
import { t } from '@/services/i18n';
import { useIsOffline } from '@/stores/connectivity';

function PreparationContent({ store }: { store: StoreRead }): ReactNode {
  const form = usePrepSettingsForm(store);
  const statsQuery = usePrepStats();
  const isOffline = useIsOffline();
  const saveButton = form.hasChanges && (
    <Button
      size="main"
      label={t('common.save')}
      isDisabled={isOffline}
      isLoading={form.isSaving}
      onPress={form.saveChanges}
    />
  );
  return (
    <ScrollBody footer={saveButton} onRefresh={statsQuery.refetch}>
      <PrepSettingsFields
        settings={form.settings}
        isDisabled={form.isSaving}
        onEdit={form.editSettings}
      />
      <SectionHeading title={t('preparation.stats.title')} />
      {statsQuery.data ? (
        <PrepStatsSection stats={statsQuery.data} />
      ) : (
        <QueryPlaceholder query={statsQuery} skeletonCardCount={2} />
      )}
    </ScrollBody>
  );
}

export default function PreparationTimeScreen(): ReactNode {
  const storeQuery = useStore();
  return (
    <Screen title={t('preparation.title')}>
      {storeQuery.data ? (
        <PreparationContent store={storeQuery.data} />
      ) : (
        <ScrollBody>
          <QueryPlaceholder query={storeQuery} />
        </ScrollBody>
      )}
    </Screen>
  );
}
