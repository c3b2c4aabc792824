import { type ReactNode, useState } from 'react';

import { OptionRow } from './OptionRow';
import { PickerField, type PickerFieldOptions } from './PickerField';
import { Sheet } from './Sheet';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  hint?: string;
}

interface SelectFieldProps<Value> extends PickerFieldOptions {
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A field whose value is chosen from a sheet of options. */
export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldOptions
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldOptions}
        icon="chevron-down"
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={fieldOptions.label} onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <OptionRow
              key={String(option.value)}
              label={option.label}
              hint={option.hint}
              isSelected={option.value === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
