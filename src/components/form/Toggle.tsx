import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

export type ToggleProps = { label: string; value: boolean; onChange: (value: boolean) => void };

export const Toggle = ({ label, value, onChange }: ToggleProps): ReactNode => (
  <Switch accessibilityLabel={label} value={value} onValueChange={onChange} />
);
