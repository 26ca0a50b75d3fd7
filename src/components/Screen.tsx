import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { skinnedSheet } from '../theme/skin';
import { size, space } from '../theme/tokens';
import { layout } from './layout';
import { UnsavedSlot } from './UnsavedSlot';

interface Props {
  /** Holds an `UnsavedSlot`, as a `TitleBar` does. */
  readonly top?: ReactNode;
  /** Stays in view under the content. */
  readonly footer?: ReactNode;
  readonly backdrop?: ReactNode;
  /** The content scrolls by itself, as a virtualised list does. */
  readonly selfScrolling?: boolean;
  /** It uses a wide window, for `Columns` or a grid. */
  readonly isWide?: boolean;
  readonly children: ReactNode;
}

export function Screen({ top, footer, backdrop, selfScrolling, isWide, children }: Props): ReactNode {
  const styles = useSheet();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const column = [layout.column, isWide && layout.wide];
  return (
    <View style={[styles.screen, safeArea]}>
      {backdrop}
      {top && <View style={column}>{top}</View>}
      {!top && !selfScrolling && (
        <View style={[layout.column, styles.noBar]}>
          <UnsavedSlot />
        </View>
      )}
      {selfScrolling ? (
        children
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, layout.sections, styles.content]}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <View style={styles.footer}>
          <View style={[layout.column, layout.stack]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useSheet = skinnedSheet((skin) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: skin.canvas },
  content: { flexGrow: 1, paddingTop: space.hair, paddingBottom: space.gutter },
  noBar: { zIndex: 1, height: space.section, paddingTop: space.tight },
  footer: { paddingVertical: space.base, borderTopWidth: size.border, borderColor: skin.line },
}));
