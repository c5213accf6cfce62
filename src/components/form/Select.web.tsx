import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chevron } from './Chevron';
import { Field, useControlStyles } from './Field';
import { OptionPicker, type SelectProps } from './OptionPicker';

export const Select = <Value extends string | null>(props: SelectProps<Value>): ReactNode => {
  const control = useControlStyles();
  return (
    <Field label={props.label}>
      <View style={styles.frame}>
        <OptionPicker {...props} style={[control.box, control.padded, control.text]} />
        <Chevron />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({ frame: { justifyContent: 'center' } });
