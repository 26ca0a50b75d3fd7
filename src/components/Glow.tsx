import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Pattern, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useSkin } from '../theme/skin';
import { tintOpacity } from '../theme/tokens';

const WHOLE = { width: '100%', height: '100%' };

interface Props {
  readonly color: string;
  /** Where it is brightest, in percent of its width and height. */
  readonly x?: number;
  readonly y?: number;
  readonly strength?: number;
  /** Makes it a screen's backdrop of this height: dotted, and fading into the canvas. */
  readonly height?: number;
}

/** A soft light behind its parent's content. */
export const Glow = memo(function Glow({
  color,
  x = 50,
  y = 50,
  strength = tintOpacity.glow,
  height,
}: Props): ReactNode {
  const { canvas, lineStrong, scheme } = useSkin();
  const id = useId();
  const isBackdrop = height !== undefined;
  return (
    <View style={isBackdrop ? [styles.backdrop, { height }] : StyleSheet.absoluteFill} aria-hidden>
      <Svg {...WHOLE}>
        <Defs>
          <RadialGradient id={`light${id}`} cx={`${x}%`} cy={`${y}%`} fx={`${x}%`} fy={`${y}%`} r="70%">
            <Stop offset={0} stopColor={color} stopOpacity={scheme === 'dark' ? strength : strength / 2} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect {...WHOLE} fill={`url(#light${id})`} />
        {isBackdrop && (
          <>
            <Defs>
              <Pattern id={`dots${id}`} width={18} height={18} patternUnits="userSpaceOnUse">
                <Circle cx={9} cy={9} r={1} fill={lineStrong} opacity={0.3} />
              </Pattern>
              <LinearGradient id={`fade${id}`} x1="0" y1="0" x2="0" y2="1">
                <Stop offset={0.5} stopColor={canvas} stopOpacity={0} />
                <Stop offset={1} stopColor={canvas} stopOpacity={1} />
              </LinearGradient>
            </Defs>
            <Rect {...WHOLE} fill={`url(#dots${id})`} />
            <Rect {...WHOLE} fill={`url(#fade${id})`} />
          </>
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
});
