import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../theme/useLargeText';
import { AppText } from './AppText';
import { TouchableCard } from './Card';
import { Tick } from './Choice';
import type { IconName } from './Icon';
import { layout } from './layout';
import { Section } from './Section';
import type { Segmented } from './Segmented';
import { IconTile } from './Tile';

interface Props<Value extends string> extends Omit<ComponentProps<typeof Segmented<Value>>, 'children'> {
  readonly faceOf: (option: Value) => { icon: IconName; accent: string; title: string; caption: string };
}

/** A choice between a few cards. */
export function CardChoice<Value extends string>({
  label,
  testID,
  options,
  value,
  onChange,
  faceOf,
}: Props<Value>): ReactNode {
  const isStacked = useLargeText();
  return (
    <Section label={label}>
      <View role="radiogroup" aria-label={label} style={isStacked ? layout.stack : layout.equalRow}>
        {options.map((option) => {
          const { icon, accent, title, caption } = faceOf(option);
          return (
            <TouchableCard
              key={option}
              role="radio"
              aria-checked={option === value}
              testID={`${testID}-${option}`}
              onPress={() => onChange(option)}
              style={[!isStacked && layout.fill, layout.stack]}
            >
              <View style={layout.spread}>
                <IconTile icon={icon} accent={accent} />
                <Tick round on={option === value} />
              </View>
              <View>
                <AppText variant="strong">{title}</AppText>
                <AppText variant="caption" tone="inkSoft">
                  {caption}
                </AppText>
              </View>
            </TouchableCard>
          );
        })}
      </View>
    </Section>
  );
}
