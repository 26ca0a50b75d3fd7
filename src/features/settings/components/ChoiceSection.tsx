import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';

interface Props<Value extends string> extends Omit<ComponentProps<typeof Segmented<Value>>, 'children'> {
  readonly note?: string;
  readonly icons: Readonly<Record<Value, IconName>>;
  readonly nameOf: (option: Value) => string;
}

/** A setting whose options each have an icon and a name. */
export function ChoiceSection<Value extends string>({
  note,
  icons,
  nameOf,
  ...segmented
}: Props<Value>): ReactNode {
  return (
    <Section label={segmented.label} note={note}>
      <Segmented {...segmented}>
        {(option, tone) => (
          <View style={layout.tightRow}>
            <Icon name={icons[option]} size={17} tone={tone} />
            <AppText variant="control" tone={tone}>
              {nameOf(option)}
            </AppText>
          </View>
        )}
      </Segmented>
    </Section>
  );
}
