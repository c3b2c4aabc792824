import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radii, tones } from '@/constants/theme';

export function QuantityTile({ qty }: { qty: number }): ReactNode {
  return (
    <View style={styles.tile}>
      <AppText variant="label" weight={700} color={tones.amber.text} isCentered isTabular>
        {`${qty}×`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 36, padding: 4, borderRadius: radii.tag, backgroundColor: tones.amber.fill },
});
