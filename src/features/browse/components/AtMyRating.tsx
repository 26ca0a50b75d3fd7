import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { layout } from '../../../components/layout';
import { Row } from '../../../components/Row';
import { Segmented } from '../../../components/Segmented';
import { IconTile } from '../../../components/Tile';
import { useActions } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import { isBeginner } from '../../../training/nearest';
import { nextAtRating, paceMatters } from '../../../training/next';
import type { Player } from '../../../training/player';
import { PACES } from '../../../training/settings';
import { useStartPractice } from '../../practice/useStartPractice';

/** It names the difficulty that will be served, which the level's band may hold far from the rating. */
export function AtMyRating({ player }: { readonly player: Player }): ReactNode {
  const { t } = useTranslation(['browse', 'practice']);
  const skin = useSkin();
  const { changeSettings } = useActions();
  const startPractice = useStartPractice(player);
  const first = nextAtRating(player);
  const promise = isBeginner(player.progress) ? 'atMyRating.forBeginners' : 'atMyRating.caption';
  return (
    <View style={layout.stack}>
      <Row
        leading={<IconTile icon="locate" accent={skin.actionInk} />}
        title={t('practice:names.atMyRating')}
        caption={
          first
            ? t(promise, { difficulty: Math.round(first.difficulty / 10) * 10 })
            : t('practice:noneLeft.atMyRating')
        }
        testID="at-my-rating"
        onPress={() => startPractice({ kind: 'atMyRating' })}
      />
      {paceMatters(player.progress) && (
        <Segmented
          label={t('pace.label')}
          testID="pace"
          options={PACES}
          value={player.settings.pace}
          onChange={(pace) => changeSettings({ pace })}
        >
          {(pace, tone) => (
            <AppText variant="control" tone={tone}>
              {t(`pace.${pace}`)}
            </AppText>
          )}
        </Segmented>
      )}
    </View>
  );
}
