import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type Tone, tones } from '@/constants/theme';
import { describeError } from '@/utils/errorMessages';

import { AppText } from './AppText';
import { type Glyph, Icon } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone: Tone;
  icon: Glyph;
  title?: string;
  message: string;
  onPress?: () => void;
}

/** A tinted explanation or warning within a screen. */
export function Notice({ tone, icon, title, message, onPress }: NoticeProps): ReactNode {
  const { fill, text } = tones[tone];
  const content = (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} size={18} color={text} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="label" weight={700} color={text}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="meta" color={text}>
          {message}
        </AppText>
      </View>
      {onPress && <Icon name="chevron-right" size={18} color={text} />}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** The translated message of `error`; nothing while it is null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(describeError(error));
  }, [error]);
  return (
    error && (
      <View accessible role="alert">
        <Notice tone="red" icon="alert-circle" message={describeError(error)} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gap,
    paddingVertical: 10,
    borderRadius: radii.tile,
  },
  texts: { flex: 1 },
});
