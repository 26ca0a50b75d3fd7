import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, type ButtonProps, GlyphButton } from '../../../components/Button';
import { layout } from '../../../components/layout';
import { size, space } from '../../../theme/tokens';
import { textWidth } from './textWidth';
import { useArrangement } from './useArrangement';

export type Action = Pick<ButtonProps, 'label' | 'icon' | 'testID' | 'onPress' | 'disabled'>;

const LABEL = { fontSize: 15, largestScale: 1.6 };
const PADDING = 2 * (space.tight + size.border);
const ICON_WIDTH = 26;

interface Props {
  readonly others?: readonly Action[];
  /** Stands last. */
  readonly main?: Action;
}

/** Always one row. Where it is narrow the icons go first, and then the first buttons keep only theirs. */
export function ButtonRow({ others = [], main }: Props): ReactNode {
  const { panelWidth, gutter } = useArrangement();
  const fontSize = LABEL.fontSize * Math.min(useWindowDimensions().fontScale, LABEL.largestScale);
  const actions = main ? [...others, main] : others;
  const widths = actions.map(({ label }) => textWidth(label, fontSize) + PADDING);
  const spareWith = (glyphs: number): number =>
    widths.reduce(
      (spare, width, index) => spare - space.tight - (index < glyphs ? size.iconButton : width),
      panelWidth - 2 * gutter + space.tight,
    );
  let glyphs = 0;
  while (spareWith(glyphs) < 0 && others[glyphs]?.icon) glyphs++;
  const icons = Math.floor(spareWith(glyphs) / ICON_WIDTH);
  // Buttons of one rank all have an icon or none has. Otherwise the last two have theirs, the main one first.
  const hasIcon = (index: number): boolean =>
    main ? actions.length - index <= Math.min(2, icons) : icons >= actions.length - glyphs;

  return (
    <View style={layout.equalRow}>
      {actions.map(({ icon, ...action }, index) =>
        icon && index < glyphs ? (
          <GlyphButton key={action.testID ?? index} {...action} icon={icon} isDocked />
        ) : (
          <Button
            key={action.testID ?? index}
            {...action}
            icon={hasIcon(index) ? icon : undefined}
            isDocked
            kind={index < others.length ? 'secondary' : 'primary'}
            style={[
              styles.button,
              index === others.length && index > 1 && styles.widest,
              icon === 'arrow-forward' && styles.iconLast,
            ]}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
  widest: { flexGrow: 4 },
  iconLast: { flexDirection: 'row-reverse' },
});
