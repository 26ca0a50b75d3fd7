import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { AppText } from './AppText';
import { layout } from './layout';

interface Props extends Pick<ViewProps, 'style'> {
  readonly label: string;
  readonly note?: string;
  readonly noteColor?: string;
  readonly noteIcon?: ReactNode;
  readonly children?: ReactNode;
}

export function Section({ label, note, noteColor, noteIcon, style, children }: Props): ReactNode {
  return (
    <View style={[layout.stack, style]}>
      <View style={layout.spread}>
        <AppText variant="label" tone="inkQuiet" role="heading" aria-level={2}>
          {label}
        </AppText>
        {note !== undefined && (
          <View style={[layout.row, layout.shrink]}>
            {noteIcon}
            <AppText variant="micro" tone="inkSoft" color={noteColor} style={layout.shrink}>
              {note}
            </AppText>
          </View>
        )}
      </View>
      {children}
    </View>
  );
}
