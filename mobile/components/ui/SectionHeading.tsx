import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 28, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
