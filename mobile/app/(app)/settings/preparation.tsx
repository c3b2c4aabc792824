import type { StoreRead } from '@jaras/api-client';
import type { ReactNode } from 'react';

import { PrepSettingsFields } from '@/components/preparation/PrepSettingsFields';
import { PrepStatsSection } from '@/components/preparation/PrepStatsSection';
import { StoreSettingsScreen } from '@/components/store/StoreSettingsScreen';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { usePrepSettingsForm } from '@/hooks/preparation/usePrepSettingsForm';
import { usePrepStats } from '@/hooks/preparation/usePrepStats';
import { t } from '@/services/i18n';

function PreparationContent({ store }: { store: StoreRead }): ReactNode {
  const form = usePrepSettingsForm(store);
  const statsQuery = usePrepStats();
  const saveButton = form.hasChanges && (
    <SubmitButton label={t('common.save')} isLoading={form.isSaving} onPress={form.saveChanges} />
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
  return (
    <StoreSettingsScreen title={t('preparation.title')}>
      {(store) => <PreparationContent store={store} />}
    </StoreSettingsScreen>
  );
}
