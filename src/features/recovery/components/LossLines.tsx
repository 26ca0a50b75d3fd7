import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import type { Loss } from '../../../storage/losses';
import { useSkin } from '../../../theme/skin';
import en from '../locales/en.json';

const hasOwnName = (what: string): what is keyof typeof en.report.what => what in en.report.what;

/** A line for each thing lost. A stored part that has no name in the locales counts as other data. */
export function LossLines({ losses }: { readonly losses: readonly Loss[] }): ReactNode {
  const { t } = useTranslation('recovery');
  const { failed, failedThenSolved } = useSkin().status;
  const lines = new Map(
    losses.map(({ what, fate }) => [
      t(`report.${fate}`, { what: t(`report.what.${hasOwnName(what) ? what : 'other'}`) }),
      fate === 'lost' ? failed.ink : failedThenSolved.ink,
    ]),
  );
  return Array.from(lines, ([line, color]) => (
    <AppText key={line} variant="caption" color={color}>
      {line}
    </AppText>
  ));
}
