import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TouchableCard } from '../../../components/Card';
import { Tick } from '../../../components/Choice';
import { layout } from '../../../components/layout';
import { Section } from '../../../components/Section';
import { IconTile } from '../../../components/Tile';
import { useSkin } from '../../../theme/skin';
import { useLargeText } from '../../../theme/useLargeText';
import type { Player } from '../../../training/player';
import { countsOf } from '../../../training/progress';
import { TEST_SOURCES, type TestSource } from '../../../training/runPlan';

interface Props {
  readonly player: Player;
  readonly value: TestSource;
  readonly onChange: (source: TestSource) => void;
}

export function SourceChoice({ player: { profile, progress }, value, onChange }: Props): ReactNode {
  const { t } = useTranslation(['tests', 'common']);
  const { cardAccent } = useSkin();
  const isStacked = useLargeText();
  const sources = {
    mistakes: {
      icon: 'refresh',
      accent: cardAccent.mistakes,
      caption: t('available', { count: progress.mistakes.length }),
    },
    new: {
      icon: 'shuffle',
      accent: cardAccent.tests,
      caption: t('common:counts.unseen', { count: countsOf(progress, profile.level).unseen }),
    },
  } as const;
  return (
    <Section label={t('source.label')}>
      <View
        role="radiogroup"
        aria-label={t('source.label')}
        style={isStacked ? layout.stack : layout.equalRow}
      >
        {TEST_SOURCES.map((source) => (
          <TouchableCard
            key={source}
            role="radio"
            aria-checked={source === value}
            testID={`source-${source}`}
            onPress={() => onChange(source)}
            style={[!isStacked && layout.fill, layout.stack]}
          >
            <View style={layout.spread}>
              <IconTile icon={sources[source].icon} accent={sources[source].accent} />
              <Tick round on={source === value} />
            </View>
            <View>
              <AppText variant="strong">{t(`source.${source}`)}</AppText>
              <AppText variant="caption" tone="inkSoft">
                {sources[source].caption}
              </AppText>
            </View>
          </TouchableCard>
        ))}
      </View>
    </Section>
  );
}
