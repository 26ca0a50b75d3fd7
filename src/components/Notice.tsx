import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { layout } from './layout';
import { IconTile } from './Tile';

interface Props {
  readonly icon: IconName;
  readonly accent: string;
  readonly title: string;
  readonly message: string;
}

/** Fills the place of content that is empty or cannot be shown, and says what to do next. */
export function Notice({ icon, accent, title, message }: Props): ReactNode {
  return (
    <View style={[layout.centre, styles.notice]}>
      <IconTile icon={icon} accent={accent} size={72} />
      <AppText variant="headline" role="heading" centred>
        {title}
      </AppText>
      <AppText tone="inkSoft" centred>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, gap: space.base, paddingVertical: space.section, paddingHorizontal: space.tight },
});
