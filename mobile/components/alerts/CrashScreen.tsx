import { reloadAppAsync } from 'expo';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAdapters } from '@/adapters';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors } from '@/constants/theme';
import { t } from '@/services/i18n';
import { eraseQueryCache } from '@/services/queryPersistence';

/** Cached data that caused the error would cause it again after each restart. */
function restartApp(): void {
  void eraseQueryCache().finally(() => reloadAppAsync('The user restarted after an error'));
}

/** Replaces the whole app, so it uses no provider. */
export function CrashScreen({ error }: { error: unknown }): ReactNode {
  useEffect(() => getAdapters().reportCrash(error), [error]);
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-triangle"
        tone="red"
        title={t('alerts.crash.title')}
        hint={t('alerts.crash.hint')}
        action={{ label: t('alerts.crash.restart'), icon: 'refresh-cw', onPress: restartApp }}
      />
      <StatusBar style="dark" />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.screen },
});
