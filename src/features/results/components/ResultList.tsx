import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/Section';
import type { Attempt } from '../../../training/attempt';
import { ResultRow } from './ResultRow';

interface Props {
  readonly label: string;
  readonly attempts: readonly Attempt[];
  /** Heads the second look at each. */
  readonly context: string;
  readonly testID?: string;
}

/** A summary's results, each leading to a second look with the coach. */
export function ResultList({ label, attempts, context, testID }: Props): ReactNode {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  if (attempts.length === 0) return null;
  return (
    <Section label={label} note={t('tapToLook')}>
      {attempts.map((attempt, index) => (
        <ResultRow
          key={attempt.id}
          attempt={attempt}
          testID={testID}
          onPress={() => navigation.navigate('SecondLook', { attempts, index, context })}
        />
      ))}
    </Section>
  );
}
