import type { ReactNode } from 'react';
import { skinnedSheet, useSkin } from '../theme/skin';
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
  const skin = useSkin();
  const styles = useSheet();
  const inks = {
    primary: skin.onAction,
    secondary: skin.ink,
    danger: skin.status.failed.ink,
    muted: skin.inkQuiet,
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
export function GlyphButton({
  label,
  icon,
  style,
  ...touchable
}: Omit<ButtonProps, 'kind'> & { readonly icon: IconName }): ReactNode {
  const styles = useSheet();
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

const useSheet = skinnedSheet((skin) => ({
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
  primary: { backgroundColor: skin.action, borderColor: skin.action },
  secondary: { backgroundColor: skin.raised, borderColor: skin.line },
  muted: { backgroundColor: skin.panel, borderColor: skin.line },
  danger: { backgroundColor: skin.status.failed.wash, borderColor: skin.status.failed.edge },
}));
