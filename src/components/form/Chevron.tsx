import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themed } from '../../theme/theme';
import { Icon } from '../Icon';

/** Marks a control that opens a list. */
export const Chevron = (): ReactNode => (
  <View style={useStyles().chevron}>
    <Icon of={ChevronDown} />
  </View>
);

const useStyles = themed(({ space }) => ({
  chevron: { position: 'absolute', right: space.sm, pointerEvents: 'none' },
}));
