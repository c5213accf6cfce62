import { DefaultTheme } from '@react-navigation/native';

import type { Theme } from './theme';

export const navigationThemeOf = ({ dark, colors }: Theme): typeof DefaultTheme => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: colors.leaf,
    background: colors.page,
    card: colors.page,
    text: colors.ink,
    border: colors.line,
    notification: colors.leaf,
  },
});
