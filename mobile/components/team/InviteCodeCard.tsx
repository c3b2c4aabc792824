import type { InviteRead } from '@jaras/api-client';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Share, View } from 'react-native';

import { CodeBoxes } from '@/components/auth/CodeBoxes';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Card } from '@/components/ui/Card';
import { colors } from '@/constants/theme';
import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { showErrorMessage, showSuccessMessage } from '@/stores/snackbar';
import { formatFutureInstant } from '@/utils/dateFormat';

export function InviteCodeCard({ invite: { code, expiresAt } }: { invite: InviteRead }): ReactNode {
  const { storeName, storeTimezone } = useMembership();

  async function copyCode(): Promise<void> {
    await setStringAsync(code);
    showSuccessMessage(t('common.copied'));
  }

  function shareCode(): void {
    const message = t('team.invite.shareMessage', { store: storeName, code });
    Share.share({ message }).catch(() => showErrorMessage(t('team.invite.shareFailed')));
  }

  return (
    <Card>
      {/* The spaces make a screen reader spell the code. */}
      <View accessible role="img" aria-label={[...code].join(' ')}>
        <CodeBoxes code={code} />
      </View>
      <AppText variant="meta" color={colors.textMuted} isCentered>
        {t('team.invite.validity', { time: formatFutureInstant(expiresAt, storeTimezone) })}
      </AppText>
      <ButtonPair>
        <Button variant="outline" icon="copy" label={t('common.copy')} onPress={copyCode} />
        <Button icon="share-2" label={t('common.share')} onPress={shareCode} />
      </ButtonPair>
    </Card>
  );
}
