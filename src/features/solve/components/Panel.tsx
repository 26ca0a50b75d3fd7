import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { layout } from '../../../components/layout';
import { skinnedSheet } from '../../../theme/skin';
import { size, space } from '../../../theme/tokens';

/** What lies under or beside the board: content that scrolls, over buttons that stay in view. */
export function Panel({
  buttons,
  children,
}: {
  readonly buttons: ReactNode;
  readonly children: ReactNode;
}): ReactNode {
  const styles = useSheet();
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={[layout.column, styles.content]}>
        {children}
      </ScrollView>
      <View style={[layout.column, layout.stack, styles.buttons]}>{buttons}</View>
    </>
  );
}

const useSheet = skinnedSheet((skin) => ({
  content: { gap: 6, paddingVertical: space.tight },
  buttons: { paddingVertical: space.tight, borderTopWidth: size.border, borderColor: skin.line },
}));
