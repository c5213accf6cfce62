import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { habits, timeText } from '../../services/format';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { useControlStyles } from './Field';
import { timePickerProps, type TimeInputProps } from './timePicking';

/** Android's picker is a dialog, opened from a field. */
export const TimeInput = (props: TimeInputProps): ReactNode => {
  const control = useControlStyles();
  const open = (): void =>
    DateTimePickerAndroid.open({
      ...timePickerProps(props),
      is24Hour: habits().hourCycle !== 'h12',
    });
  return (
    <Touch
      aria-label={props.label}
      aria-valuetext={timeText(props.value)}
      onPress={open}
      style={[control.box, control.padded]}
    >
      <Text>{timeText(props.value)}</Text>
    </Touch>
  );
};
