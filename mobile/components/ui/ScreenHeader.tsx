import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';
import { t } from '@/services/i18n';
import { navigateBack } from '@/utils/navigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** The back button by default. Pass null on a tab. */
  leading?: ReactNode;
  /** `IconButton`s of the `onDark` variant. */
  actions?: ReactNode;
}

export function BackButton(): ReactNode {
  return (
    <IconButton
      icon="arrow-left"
      variant="onDark"
      label={t('common.back')}
      onPress={navigateBack}
    />
  );
}

interface HeaderControlsProps {
  onWidthChange: (width: number) => void;
  children: ReactNode;
}

/** Has no `flex`, because a phone would wrap a control's text to the width left by the title. */
function HeaderControls({ onWidthChange, children }: HeaderControlsProps): ReactNode {
  return (
    <View
      style={styles.controls}
      onLayout={(event) => onWidthChange(event.nativeEvent.layout.width)}
    >
      {children}
    </View>
  );
}

/** Offsets the wider side's controls, which centres the title. A long title takes its space. */
function CenteringSpacer({ width }: { width: number }): ReactNode {
  return <View style={[styles.spacer, { width: Math.max(0, width) }]} />;
}

function HeaderTitles({ title, subtitle }: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.titles}>
      <AppText
        role="heading"
        variant="title"
        color={colors.textOnDark}
        isCentered
        numberOfLines={1}
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText
          variant="tag"
          weight={400}
          color={colors.textOnDarkMuted}
          isCentered
          numberOfLines={2}
        >
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

export function ScreenHeader({
  title,
  subtitle,
  leading = <BackButton />,
  actions,
}: ScreenHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [leadingWidth, setLeadingWidth] = useState(0);
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.gap }]}>
      <HeaderControls onWidthChange={setLeadingWidth}>{leading}</HeaderControls>
      <View style={styles.center}>
        <CenteringSpacer width={actionsWidth - leadingWidth} />
        <HeaderTitles title={title} subtitle={subtitle} />
        <CenteringSpacer width={leadingWidth - actionsWidth} />
      </View>
      <HeaderControls onWidthChange={setActionsWidth}>{actions}</HeaderControls>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.gap,
    backgroundColor: colors.header,
  },
  controls: { flexDirection: 'row', gap: spacing.tight },
  center: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  spacer: { flexShrink: 1 },
  titles: { maxWidth: '100%', minHeight: sizes.touchTarget, justifyContent: 'center' },
});
