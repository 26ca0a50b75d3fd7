import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Section';
import { stopwatchText, useFormats } from '../../../i18n/formats';
import { useToday } from '../../../navigation/useToday';
import { useSkin } from '../../../theme/skin';
import { tallyOf } from '../../../training/attempt';
import type { Run } from '../../../training/runs';
import { MeterLine, MeterLines } from './MeterLine';

/** The first round is shown too, to tell how far the player has come. */
const LATEST_SHOWN = 3;

interface Props {
  /** Oldest first. */
  readonly rounds: readonly Run[];
  readonly accented: Run;
  readonly accent: string;
}

/** Each round's score and time. A bar is the time per puzzle, since a set of saved puzzles grows. */
export function RoundList({ rounds, accented, accent }: Props): ReactNode {
  const { t } = useTranslation('results');
  const skin = useSkin();
  const formats = useFormats();
  const today = useToday();
  const [showsAll, setShowsAll] = useState(false);
  const lines = rounds.flatMap((round, index) =>
    showsAll || index === 0 || round === accented || index >= rounds.length - LATEST_SHOWN
      ? [{ round, number: index + 1, size: round.answers.length, ...tallyOf(round.answers) }]
      : [],
  );
  const slowest = Math.max(1, ...lines.map(({ activeMs, size }) => activeMs / size));
  return (
    <Section label={t('rounds')} note={t('scoreAndTime')}>
      <MeterLines>
        {lines.reverse().map(({ round, number, size, solved, activeMs }) => (
          <MeterLine
            key={number}
            testID="round"
            name={t('round', { number })}
            note={formats.day(round.answers[size - 1].endedAt, today)}
            figure={`${solved}/${size} · ${stopwatchText(activeMs)}`}
            share={activeMs / size / slowest}
            color={round === accented ? accent : skin.lineStrong}
          />
        ))}
      </MeterLines>
      {lines.length < rounds.length && (
        <Button
          kind="secondary"
          label={t('allRounds', { rounds: rounds.length })}
          testID="rounds-all"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
