import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { skinnedSheet } from '../theme/skin';
import { space } from '../theme/tokens';
import { useAnnouncement } from './Announcement';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';

const SHOWN_MS = 4000;

const useLastRemark = create<{ readonly message?: string }>(() => ({}));

export function remark(message: string): void {
  useLastRemark.setState({ message });
}

/** Lies over the top bar, where it hides neither the board nor the main button, and lets touches through. */
export function RemarkHost(): ReactNode {
  const styles = useSheet();
  const insets = useSafeAreaInsets();
  const lastRemark = useLastRemark();
  useAnnouncement(lastRemark.message);
  useEffect(() => {
    if (!lastRemark.message) return;
    const timer = setTimeout(() => useLastRemark.setState({ message: undefined }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [lastRemark]);
  if (!lastRemark.message) return null;
  return (
    <View style={[layout.column, styles.host, { top: insets.top + space.hair }]}>
      <Card role="alert" style={[layout.roomyRow, styles.card]}>
        <Icon name="information-circle-outline" tone="actionInk" />
        <AppText variant="control" style={layout.fill}>
          {lastRemark.message}
        </AppText>
      </Card>
    </View>
  );
}

const useSheet = skinnedSheet((skin) => ({
  host: { position: 'absolute', pointerEvents: 'none' },
  card: {
    minHeight: 56,
    paddingVertical: space.tight,
    backgroundColor: skin.lifted,
    borderColor: skin.lineStrong,
  },
}));
