import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../../components/Announcement';
import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import { paletteStyles, usePalette } from '../../../theme/palette';
import { radius, size, space } from '../../../theme/tokens';
import { TEXT_STYLES } from '../../../theme/typography';

interface Props extends TextInputProps {
  readonly label: string;
  readonly help: string;
  readonly error?: string;
  readonly ref?: Ref<TextInput>;
}

export function Field({ label, help, error, ...input }: Props): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  useAnnouncement(error);
  return (
    <Section label={label}>
      <TextInput
        {...input}
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        maxFontSizeMultiplier={2}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, isFocused && styles.focused, error !== undefined && styles.refused]}
      />
      <AppText
        variant="caption"
        tone="inkSoft"
        color={error && palette.status.failed.ink}
        role={error ? 'alert' : undefined}
      >
        {error ?? help}
      </AppText>
    </Section>
  );
}

const useStyles = paletteStyles((palette) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: space.base,
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: palette.lineStrong,
    outlineColor: palette.actionInk,
    backgroundColor: palette.panel,
    color: palette.ink,
    fontFamily: TEXT_STYLES.strong.fontFamily,
    fontSize: TEXT_STYLES.title.fontSize,
  },
  focused: { borderColor: palette.actionInk, outlineStyle: 'solid', outlineWidth: size.border },
  refused: { borderColor: palette.status.failed.ink, outlineColor: palette.status.failed.ink },
}));
