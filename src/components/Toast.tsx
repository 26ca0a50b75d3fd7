import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { paletteStyles } from '../theme/palette';
import { space } from '../theme/tokens';
import { useAnnouncement } from './Announcement';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';

const SHOWN_MS = 4000;

const useToast = create<{ readonly message?: string }>(() => ({}));

export function showToast(message: string): void {
  useToast.setState({ message });
}

/** Lies over the top bar, where it hides neither the board nor the main button, and lets touches through. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToast();
  useAnnouncement(toast.message);
  useEffect(() => {
    if (!toast.message) return;
    const timer = setTimeout(() => useToast.setState({ message: undefined }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast.message) return null;
  return (
    <View style={[layout.column, styles.host, { top: insets.top + space.hair }]}>
      <Card role="alert" style={[layout.roomyRow, styles.toast]}>
        <Icon name="information-circle-outline" tone="actionInk" />
        <AppText variant="control" style={layout.fill}>
          {toast.message}
        </AppText>
      </Card>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  host: { position: 'absolute', pointerEvents: 'none' },
  toast: {
    minHeight: 56,
    paddingVertical: space.tight,
    backgroundColor: palette.lifted,
    borderColor: palette.lineStrong,
  },
}));
