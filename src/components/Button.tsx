import type { ReactNode } from 'react';
import { paletteStyles, usePalette } from '../theme/palette';
import { radius, size, space } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends TouchableProps {
  readonly label: string;
  readonly icon?: IconName;
  /** `muted` looks disabled but still answers, to say why. */
  readonly kind?: 'primary' | 'secondary' | 'danger' | 'muted';
}

export function Button({ label, icon, kind = 'primary', style, ...touchable }: ButtonProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const inks = {
    primary: palette.onAction,
    secondary: palette.ink,
    danger: palette.status.failed.ink,
    muted: palette.inkQuiet,
  };
  return (
    <Touchable {...touchable} style={[styles.button, styles[kind], style]}>
      {icon && <Icon name={icon} size={18} color={inks[kind]} />}
      <AppText variant="strong" color={inks[kind]} centred maxFontSizeMultiplier={1.6} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The label is spoken, not shown. */
export function IconButton({
  label,
  icon,
  style,
  ...touchable
}: Omit<ButtonProps, 'kind'> & { readonly icon: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...touchable}
      aria-label={label}
      style={[styles.button, styles.secondary, styles.square, style]}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = paletteStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    minHeight: size.primaryButton,
    paddingHorizontal: space.tight,
    paddingVertical: space.hair,
    borderRadius: radius.control,
    borderWidth: size.border,
  },
  square: { width: size.iconButton, minHeight: size.iconButton },
  primary: { backgroundColor: palette.action, borderColor: palette.action },
  secondary: { backgroundColor: palette.raised, borderColor: palette.line },
  muted: { backgroundColor: palette.panel, borderColor: palette.line },
  danger: { backgroundColor: palette.status.failed.wash, borderColor: palette.status.failed.edge },
}));
