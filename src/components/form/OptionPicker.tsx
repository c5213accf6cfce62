import { Picker, type PickerProps } from '@react-native-picker/picker';
import type { ReactNode } from 'react';

export type Option<Value> = { readonly value: Value; readonly label: string };

export type SelectProps<Value> = {
  label: string;
  value: Value;
  options: readonly Option<Value>[];
  onChange: (value: Value) => void;
};

type Props<Value> = SelectProps<Value> &
  Pick<PickerProps, 'style' | 'itemStyle' | 'dropdownIconColor'>;

/** The platform's picker. It holds strings alone, so null travels as an empty one. */
export const OptionPicker = <Value extends string | null>(props: Props<Value>): ReactNode => {
  const { label, value, options, onChange, ...look } = props;
  return (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value ?? ''}
      onValueChange={(picked) => onChange((picked || null) as Value)}
      {...look}
    >
      {options.map((option) => (
        <Picker.Item key={option.label} label={option.label} value={option.value ?? ''} />
      ))}
    </Picker>
  );
};
