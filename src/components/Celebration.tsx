import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useSkin } from '../theme/skin';
import { space } from '../theme/tokens';
import { useAnnouncement } from './Announcement';
import { AppText } from './AppText';
import { layout } from './layout';

const FIELD = { width: 340, height: 116 };
const SETTLE_MS = 700;
const FLECKS_A_COLOR = 7;
const GOLDEN_ANGLE = 2.4;

/** Short strokes in a ring round the emblem. The golden angle spreads them evenly with no visible pattern. */
function flecksOf(color: number, colors: number): string {
  return Array.from({ length: FLECKS_A_COLOR }, (_, nth) => {
    const turn = nth * colors + color;
    const reach = 0.62 + ((turn * 0.29) % 0.3);
    const x = (FIELD.width / 2) * (1 + reach * Math.cos(turn * GOLDEN_ANGLE));
    const y = (FIELD.height / 2) * (1 + reach * Math.sin(turn * GOLDEN_ANGLE));
    return `M${x - 3 * Math.cos(turn)} ${y - 3 * Math.sin(turn)}l${6 * Math.cos(turn)} ${6 * Math.sin(turn)}`;
  }).join('');
}

/** Paper flecks that spread from the middle once, and settle. */
function Flecks(): ReactNode {
  const { star, status, themeAccent } = useSkin();
  const colors = [star, status.solved.ink, themeAccent.M2, themeAccent.M5P];
  const spread = useSharedValue(0);
  useEffect(() => {
    spread.set(withTiming(1, { duration: SETTLE_MS, easing: Easing.out(Easing.cubic) }));
  }, [spread]);
  const motion = useAnimatedStyle(() => ({
    opacity: spread.get() * 0.85,
    transform: [{ scale: 0.3 + 0.7 * spread.get() }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, layout.centre, motion]} aria-hidden testID="flecks">
      <Svg {...FIELD}>
        {colors.map((color, index) => (
          <Path
            key={color}
            d={flecksOf(index, colors.length)}
            stroke={color}
            strokeWidth={4.5}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

interface Props {
  /** Stars, a flame, a score. */
  readonly emblem: ReactNode;
  readonly title: string;
  readonly caption?: string;
  /** Leaves the flecks out, for a result that is no cause for joy. */
  readonly isQuiet?: boolean;
}

/** The head of a summary. Under reduced motion it has no flecks. */
export function Celebration({ emblem, title, caption, isQuiet }: Props): ReactNode {
  const isStill = useReducedMotion();
  useAnnouncement(title);
  return (
    <View style={styles.head}>
      <View style={[layout.centre, styles.field]}>
        {!isQuiet && !isStill && <Flecks />}
        {emblem}
      </View>
      <AppText
        variant="hero"
        role="heading"
        aria-level={2}
        centred
        style={styles.title}
        testID="summary-title"
      >
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText tone="inkSoft" centred>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.hair },
  field: { height: FIELD.height },
  title: { fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
});
