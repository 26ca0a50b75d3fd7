import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlayer } from '../../../state/useApp';
import { arrange, type Arrangement } from './arrangement';

/** From the window alone, so that nothing that happens on the screen can move the board. */
export function useArrangement(): Arrangement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const coordinates = usePlayer((player) => player.settings.coordinates);
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  return useMemo(() => arrange({ width, height, coordinates }), [width, height, coordinates]);
}
