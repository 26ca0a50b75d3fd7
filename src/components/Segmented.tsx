import type { ReactNode } from 'react';
import { View } from 'react-native';
import { skinnedSheet, type Tone } from '../theme/skin';
import { radius, size, space } from '../theme/tokens';
import { useLargeText } from '../theme/useLargeText';
import { Touchable } from './Touchable';

interface Props<Value> {
  readonly label: string;
  /** Each option's test id is this, a hyphen and its value. */
  readonly testID: string;
  readonly options: readonly Value[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
  readonly children: (option: Value, tone: Tone) => ReactNode;
}

export function Segmented<Value extends string | number>({
  label,
  testID,
  options,
  value,
  onChange,
  children,
}: Props<Value>): ReactNode {
  const styles = useSheet();
  const stacked = useLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !stacked && styles.across]}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          testID={`${testID}-${option}`}
          onPress={() => onChange(option)}
          style={[styles.option, !stacked && styles.shared, option === value && styles.chosen]}
        >
          {children(option, option === value ? 'ink' : 'inkSoft')}
        </Touchable>
      ))}
    </View>
  );
}

const useSheet = skinnedSheet((skin) => ({
  track: {
    padding: 3,
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: skin.line,
    backgroundColor: skin.raised,
  },
  across: { flexDirection: 'row' },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: size.touch,
    paddingVertical: space.hair + 2,
    borderRadius: radius.cell,
    borderWidth: size.border,
    borderColor: 'transparent',
  },
  shared: { flex: 1 },
  chosen: { backgroundColor: skin.actionWash, borderColor: skin.action },
}));
