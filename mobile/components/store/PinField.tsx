import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAdapters } from '@/adapters';
import type { Coordinate } from '@/adapters/map';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import { t } from '@/services/i18n';
import { createStorePoint, getPinViewport } from '@/utils/store/pin';

import { PinEditor } from './PinEditor';

interface PinFieldProps {
  value: Coordinate | null;
  timeZoneId: string;
  error: string | undefined;
  onChange: (pin: Coordinate) => void;
}

/** A preview of the pin that takes no map gestures, so the form scrolls over it. */
export function PinField({ value, timeZoneId, error, onChange }: PinFieldProps): ReactNode {
  const { MapCanvas } = getAdapters();
  const [isEditing, setIsEditing] = useState(false);
  const actionLabel = t(value ? 'store.pin.move' : 'store.pin.set');
  return (
    <>
      <FieldFrame label={t('store.pin.label')} error={error}>
        <Touchable
          aria-label={actionLabel}
          onPress={() => setIsEditing(true)}
          style={styles.button}
        >
          {value && (
            <View aria-hidden style={styles.preview}>
              <MapCanvas
                isStatic
                label={t('store.pin.label')}
                viewport={getPinViewport(value)}
                points={[createStorePoint(value)]}
              />
            </View>
          )}
          <View style={styles.action}>
            <ListRow
              title={actionLabel}
              leading={<Icon name="map-pin" size={18} color={tones.amber.text} />}
              trailing={<Icon name="chevron-right" size={18} color={colors.textMuted} />}
            />
          </View>
        </Touchable>
      </FieldFrame>
      {isEditing && (
        <PinEditor
          initialPin={value}
          timeZoneId={timeZoneId}
          onClose={() => setIsEditing(false)}
          onConfirm={(pin) => {
            setIsEditing(false);
            onChange(pin);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, overflow: 'hidden', borderRadius: radii.card - sizes.border },
  preview: { height: 120, pointerEvents: 'none' },
  action: { padding: spacing.gap, paddingStart: spacing.card },
});
