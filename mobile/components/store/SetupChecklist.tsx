import { type Href, router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { type SetupStep, useSetupSteps } from '@/hooks/store/useSetupSteps';
import { t } from '@/services/i18n';

/** An open step leads straight to its editor, and a completed one to what was saved. */
const STEP_LINKS: Record<SetupStep['name'], { icon: Glyph; href: Href; doneHref: Href }> = {
  hours: { icon: 'clock', href: '/settings/day-hours', doneHref: '/settings/hours' },
  product: { icon: 'package', href: '/catalog/new', doneHref: '/products' },
  zone: { icon: 'map', href: '/settings/zones/new', doneHref: '/settings/zones' },
  alerts: { icon: 'bell', href: '/account/alerts', doneHref: '/account/alerts' },
};

function SetupStepRow({ name, isDone }: SetupStep): ReactNode {
  const { icon, href, doneHref } = STEP_LINKS[name];
  const title = t(`store.checklist.${name}.title`);
  return (
    <Touchable
      aria-label={isDone ? t('store.checklist.doneStep', { step: title }) : title}
      onPress={() => router.navigate(isDone ? doneHref : href)}
      style={styles.step}
    >
      <ListRow
        title={title}
        subtitle={isDone ? undefined : t(`store.checklist.${name}.hint`)}
        leading={<IconTile icon={isDone ? 'check' : icon} tone={isDone ? 'green' : 'amber'} />}
        trailing={<Icon name="chevron-right" size={18} color={colors.textMuted} />}
      />
    </Touchable>
  );
}

/** A new store's first steps. It renders nothing when no step remains. */
export function SetupChecklist(): ReactNode {
  const steps = useSetupSteps();
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) {
    return null;
  }
  const progress = t('store.checklist.progress', { doneCount, stepCount: steps.length });
  return (
    <Card style={styles.card}>
      <SectionHeading
        title={t('store.checklist.title')}
        action={<Tag tone="amber" label={progress} />}
      />
      {steps.map((step) => (
        <Fragment key={step.name}>
          <Divider />
          <SetupStepRow {...step} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tight },
  step: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
