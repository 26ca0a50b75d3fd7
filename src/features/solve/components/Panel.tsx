import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../../components/layout';
import { space } from '../../../theme/tokens';

/** What lies under or beside the board: content that scrolls, over buttons that stay in view. */
export function Panel({
  buttons,
  children,
}: {
  readonly buttons: ReactNode;
  readonly children: ReactNode;
}): ReactNode {
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={[layout.column, layout.stack, styles.content]}>
        {children}
      </ScrollView>
      <View style={[layout.column, layout.stack, styles.buttons]}>{buttons}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.tight },
  buttons: { paddingTop: 6, paddingBottom: 10 },
});
