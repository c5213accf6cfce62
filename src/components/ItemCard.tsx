import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from './Icon';
import { iconOf } from './itemIcons';
import { Text, type Tone } from './Text';
import { Touch, type TouchProps } from './Touch';
import type { Regimen } from '../domain/item';
import { themed, useTheme } from '../theme/theme';

type Props = PropsWithChildren<
  TouchProps & {
    item: Regimen | undefined;
    name: string;
    amount: string;
    detail: string;
    detailTone?: Tone;
    /** Keeps the card's height whatever the detail says, so a tap moves nothing. */
    steady?: boolean;
    washed?: boolean;
    /** A second control. It lies over the card, since controls must not nest. */
    beside: ReactNode;
  }
>;

/** The card for an item or a dose: tile, name, amount in green, and a trailing slot. */
export const ItemCard = (props: Props): ReactNode => {
  const { item, name, amount, detail, detailTone, steady, washed, beside, children, ...touch } =
    props;
  const styles = useStyles();
  const { largeText, narrow } = useTheme();
  const lines = steady ? 1 : undefined;
  const amountPart = amount !== '' && (
    <Text variant="captionStrong" tone="leaf">
      {amount}
    </Text>
  );

  return (
    <View collapsable={false} style={styles.frame}>
      <Touch style={[styles.card, washed && styles.washed]} {...touch}>
        {!largeText && !narrow && <IconTile of={iconOf(item)} onWash={washed} />}
        <View style={styles.texts}>
          <Text variant="strong">{name}</Text>
          {largeText && amountPart}
          <Text
            variant="caption"
            tone={detailTone ?? 'inkSoft'}
            numberOfLines={lines}
            style={largeText && steady && styles.underControls}
          >
            {!largeText && amountPart}
            {!largeText && amountPart && detail ? ` · ${detail}` : detail || '\u00a0'}
          </Text>
        </View>
        {children && <View style={styles.trailing}>{children}</View>}
      </Touch>
      <View style={[styles.beside, children ? styles.beforeTrailing : null]}>{beside}</View>
    </View>
  );
};

const useStyles = themed(({ colors, radius, size, space, largeText, narrow }) => ({
  frame: { justifyContent: largeText ? 'flex-start' : 'center' },
  card: {
    minHeight: size.touch + space.xl,
    flexDirection: 'row',
    alignItems: largeText ? 'flex-start' : 'center',
    padding: space.md,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  washed: { backgroundColor: colors.leafWash },
  texts: {
    flex: 1,
    marginLeft: largeText || narrow ? space.xs : space.md,
    marginRight: size.touch,
  },
  // With large text the controls sit at the top, and the last line runs under them.
  underControls: { marginRight: -size.touch - size.check },
  trailing: { marginTop: largeText ? space.xxs : 0 },
  beside: {
    position: 'absolute',
    right: space.sm,
    marginTop: largeText ? space.xs + space.xxs : 0,
  },
  beforeTrailing: { right: space.md + size.check + space.xxs },
}));
