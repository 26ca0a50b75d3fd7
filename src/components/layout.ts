import { StyleSheet } from 'react-native';
import { COLUMN_WIDTH, space, WIDE_WIDTH } from '../theme/tokens';

/** The few arrangements that every screen uses. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
  roomyRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: space.tight,
  },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', columnGap: space.tight },
  equalRow: { flexDirection: 'row', gap: space.tight },
  stack: { gap: space.tight },
  sections: { gap: 18 },
  listItem: { marginBottom: space.tight },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: space.gutter },
  /** Widens `column`. */
  wide: { maxWidth: WIDE_WIDTH },
});
