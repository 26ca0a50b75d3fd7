import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Section';
import type { Attempt } from '../../../training/attempt';
import { ResultRow } from './ResultRow';

/** Each row draws a board, so a long list comes a page at a time. */
const PAGE = 20;

interface Props {
  readonly label: string;
  readonly attempts: readonly Attempt[];
  /** Heads the second look at each. */
  readonly context: string;
  readonly namesOversight?: boolean;
  readonly testID?: string;
}

/** A summary's results, each leading to a second look with the coach. */
export function ResultList({ label, attempts, context, ...eachRow }: Props): ReactNode {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const [shown, setShown] = useState(PAGE);
  if (attempts.length === 0) return null;
  return (
    <Section label={label} note={t('tapToLook')}>
      {attempts.slice(0, shown).map((attempt, index) => (
        <ResultRow
          key={attempt.id}
          attempt={attempt}
          {...eachRow}
          onPress={() => navigation.navigate('SecondLook', { attempts, index, context })}
        />
      ))}
      {shown < attempts.length && (
        <Button
          kind="secondary"
          label={t('showMore')}
          testID="results-more"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Section>
  );
}
