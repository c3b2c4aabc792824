import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { colors, sizes, spacing, textVariants } from '@/constants/theme';
import { useOrderChange } from '@/hooks/orders/useOrderChange';
import { usePrepSuggestion } from '@/hooks/orders/useOrderStatistics';
import { t } from '@/services/i18n';
import { joinParts } from '@/utils/bidi';
import { formatOrderNumber } from '@/utils/numberFormat';
import { explainSuggestion } from '@/utils/orders/labels';
import { formatMinutes, PREP_MINUTES } from '@/utils/orders/timing';

import { MinutesStepper } from './MinutesStepper';
import type { OrderSheetProps } from './types';

const PRESET_MINUTES = [10, 15, 20, 30, 45];
const ALL_MINUTES = Array.from(
  { length: PREP_MINUTES.max - PREP_MINUTES.min + 1 },
  (_, index) => PREP_MINUTES.min + index,
);

export function AcceptSheet({ order, onClose, onOpenSheet }: OrderSheetProps): ReactNode {
  const suggestion = usePrepSuggestion(order);
  const [prepMinutes, setPrepMinutes] = useState(suggestion.minutes);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { submitChange, buttonState } = useOrderChange(order, {
    onFinish: onClose,
    onShortage: (acceptance) => onOpenSheet({ type: 'shortage', order, acceptance }),
  });
  return (
    <Sheet
      title={t('orders.accept.title')}
      subtitle={joinParts(
        formatOrderNumber(order.number),
        order.customerName,
        t('orders.itemCount', { count: order.itemCount }),
      )}
      onClose={onClose}
      footer={
        <Button
          {...buttonState}
          size="main"
          label={t('orders.accept.submit')}
          onPress={() => submitChange({ toStatus: 'preparing', prepMinutes })}
        />
      }
    >
      <MinutesStepper
        value={prepMinutes}
        min={PREP_MINUTES.min}
        presets={PRESET_MINUTES}
        onChange={setPrepMinutes}
        onSelectOther={() => setIsPickerVisible(!isPickerVisible)}
      />
      {isPickerVisible && (
        <FieldFrame label={t('orders.accept.exactTime')}>
          <Picker
            accessibilityLabel={t('orders.accept.exactTime')}
            prompt={t('orders.accept.title')}
            selectedValue={prepMinutes}
            onValueChange={(_value, index) => setPrepMinutes(PREP_MINUTES.min + index)}
            style={styles.picker}
            itemStyle={styles.pickerItem}
          >
            {ALL_MINUTES.map((minutes) => (
              <Picker.Item key={minutes} value={minutes} label={formatMinutes(minutes)} />
            ))}
          </Picker>
        </FieldFrame>
      )}
      <Notice
        tone="blue"
        icon="trending-up"
        title={t('orders.accept.suggested', { duration: formatMinutes(suggestion.minutes) })}
        message={explainSuggestion(suggestion)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    minHeight: sizes.button,
    marginHorizontal: spacing.tight,
    borderWidth: 0,
    backgroundColor: 'transparent',
    color: colors.text,
    fontSize: textVariants.body.size,
  },
  pickerItem: { color: colors.text },
});
