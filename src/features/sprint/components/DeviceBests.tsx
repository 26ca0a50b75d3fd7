import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { Section } from '../../../components/Section';
import type { Player } from '../../../training/player';
import { bestOf, type SprintPace, sprintsAt } from '../sprints';

interface Props {
  readonly players: readonly Player[];
  readonly pace: SprintPace;
}

/** Equal bests share a place. */
export function DeviceBests({ players, pace }: Props): ReactNode {
  const { t } = useTranslation('sprint');
  const ranking = players
    .map(({ profile, runs }) => ({ profile, best: bestOf(sprintsAt(runs, pace)) }))
    .filter(({ best }) => best > 0)
    .sort((first, second) => second.best - first.best);
  if (ranking.length === 0) return null;
  return (
    <Section label={t('onThisDevice')}>
      <Card style={layout.stack}>
        {ranking.map(({ profile, best }) => (
          <View key={profile.id} accessible testID="sprint-best" style={layout.roomyRow}>
            <AppText variant="figure" tone="inkSoft">
              {ranking.findIndex((each) => each.best === best) + 1}
            </AppText>
            <Avatar avatar={profile.avatar} size={32} />
            <AppText variant="strong" style={layout.fill}>
              {profile.name}
            </AppText>
            <AppText variant="figure">{best}</AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}
