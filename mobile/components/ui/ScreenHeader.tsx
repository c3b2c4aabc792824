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

interface HeaderSideProps {
  justifyContent: 'flex-start' | 'flex-end';
  children: ReactNode;
}

/** The two sides share the free width, which centres the title, but never clip their content. */
function HeaderSide({ justifyContent, children }: HeaderSideProps): ReactNode {
  const [minWidth, setMinWidth] = useState(0);
  return (
    <View style={[styles.side, { justifyContent, minWidth }]}>
      <View
        style={styles.controls}
        onLayout={(event) => setMinWidth(event.nativeEvent.layout.width)}
      >
        {children}
      </View>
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
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.gap }]}>
      <HeaderSide justifyContent="flex-start">{leading}</HeaderSide>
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
      <HeaderSide justifyContent="flex-end">{actions}</HeaderSide>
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
  side: { flex: 1, flexDirection: 'row' },
  controls: { flexDirection: 'row', gap: spacing.tight },
  titles: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
