import type { ComponentProps, ReactNode } from 'react';
import { AppText } from './AppText';
import { Section } from './Section';
import { Segmented } from './Segmented';

/** A choice of how many puzzles. */
export function SizeChoice<Size extends number>(
  segmented: Omit<ComponentProps<typeof Segmented<Size>>, 'children'>,
): ReactNode {
  return (
    <Section label={segmented.label}>
      <Segmented {...segmented}>
        {(size, tone) => (
          <AppText variant="figure" tone={tone}>
            {size}
          </AppText>
        )}
      </Segmented>
    </Section>
  );
}
