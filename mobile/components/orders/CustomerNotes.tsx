import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { radii, spacing, tones } from '@/constants/theme';

export function ItemNote({ note }: { note: string }): ReactNode {
  return note ? (
    <AppText variant="meta" weight={600} color={tones.amber.text}>
      {note}
    </AppText>
  ) : null;
}

/** Never truncated: a note can name an allergy. */
export function CustomerNotes({ notes }: { notes: string[] }): ReactNode {
  if (notes.length === 0) {
    return null;
  }
  return (
    <View style={styles.box}>
      <Icon name="message-square" size={15} color={tones.amber.text} />
      <View style={styles.notes}>
        {notes.map((note, index) => (
          <AppText key={index} variant="meta" weight={500} color={tones.amber.text}>
            {note}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radii.tile,
    backgroundColor: tones.amber.fill,
  },
  notes: { flex: 1, gap: 2 },
});
