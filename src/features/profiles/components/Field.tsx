import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../../components/Announcement';
import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import { skinnedSheet, useSkin } from '../../../theme/skin';
import { radius, size, space } from '../../../theme/tokens';
import { TEXT_STYLES } from '../../../theme/typography';

interface Props extends TextInputProps {
  readonly label: string;
  readonly help: string;
  readonly error?: string;
  readonly ref?: Ref<TextInput>;
}

export function Field({ label, help, error, ...input }: Props): ReactNode {
  const skin = useSkin();
  const styles = useSheet();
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
        color={error && skin.status.failed.ink}
        role={error ? 'alert' : undefined}
      >
        {error ?? help}
      </AppText>
    </Section>
  );
}

const useSheet = skinnedSheet((skin) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: space.base,
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: skin.lineStrong,
    outlineColor: skin.actionInk,
    backgroundColor: skin.panel,
    color: skin.ink,
    fontFamily: TEXT_STYLES.strong.fontFamily,
    fontSize: TEXT_STYLES.title.fontSize,
  },
  focused: { borderColor: skin.actionInk, outlineStyle: 'solid', outlineWidth: size.border },
  refused: { borderColor: skin.status.failed.ink, outlineColor: skin.status.failed.ink },
}));
