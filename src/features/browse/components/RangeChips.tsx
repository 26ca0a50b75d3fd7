import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TouchableCard } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { radius, size, space } from '../../../theme/tokens';

export const RANGE_SIZE = 100;
const CHIP_WIDTH = 88;

interface Props {
  readonly total: number;
  /** Counted from 0. */
  readonly range: number;
  readonly onChoose: (range: number) => void;
}

export function RangeChips({ total, range, onChoose }: Props): ReactNode {
  const { t } = useTranslation('browse');
  const strip = useRef<ScrollView>(null);
  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, range - 1) * (CHIP_WIDTH + space.tight), animated: false });
  }, [range]);
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={t('ranges')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={layout.row}
    >
      {Array.from({ length: Math.ceil(total / RANGE_SIZE) }, (_, index) => (
        <TouchableCard
          key={index}
          role="radio"
          aria-checked={index === range}
          testID={`range-${index}`}
          onPress={() => onChoose(index)}
          style={[layout.centre, styles.chip]}
        >
          <AppText variant="figure" tone={index === range ? 'ink' : 'inkSoft'} maxFontSizeMultiplier={1.2}>
            {`${index * RANGE_SIZE + 1}–${Math.min(total, (index + 1) * RANGE_SIZE)}`}
          </AppText>
        </TouchableCard>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { width: CHIP_WIDTH, height: size.touch, padding: 0, borderRadius: radius.pill },
});
