import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds the notice for as long as anything is unsaved. */
export const UnsavedNoticeContext = createContext<ReactNode>(undefined);

/** A small line at the top of a screen, whose place the notice takes, so that nothing moves or is covered. */
export function UnsavedSlot({ children }: { readonly children?: ReactNode }): ReactNode {
  const notice = useContext(UnsavedNoticeContext);
  if (!notice) return children;
  return (
    <View style={styles.slot}>
      <View style={styles.replaced}>{children}</View>
      {notice}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { zIndex: 1 },
  replaced: { opacity: 0 },
});
