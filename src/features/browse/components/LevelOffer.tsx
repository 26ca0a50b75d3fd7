import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Level, LEVELS } from '../../../catalogue/puzzle';
import { ask } from '../../../components/Dialog';
import { SlimRow } from '../../../components/SlimRow';
import { useActions } from '../../../state/useApp';
import { useSkin } from '../../../theme/skin';
import type { Player } from '../../../training/player';
import { PUZZLES_TO_SETTLE, settledLevel } from '../../../training/settledLevel';
import type { HomeRow, OnHome } from '../../feature';
import { useDecline } from '../../useDecline';

const offerId = (level: Level): string => `level-${level}`;

function levelToOffer(player: Player): Level | undefined {
  const level = settledLevel(player);
  return level && !player.declined.includes(offerId(level)) ? level : undefined;
}

function LevelOffer({ player }: OnHome): ReactNode {
  const { t } = useTranslation(['browse', 'common']);
  const accent = useSkin().actionInk;
  const { setLevel } = useActions();
  const decline = useDecline();
  const present = player.profile.level;
  const offered = levelToOffer(player);
  if (!offered) return null;
  const level = t(`common:levels.${offered}`);
  const dismiss = (): void => decline(offerId(offered));
  const accept = (): void => {
    setLevel(offered);
    dismiss();
  };
  const explain = (): void =>
    ask({
      title: t('offer.title', { level }),
      message: t('offer.message', { puzzles: PUZZLES_TO_SETTLE }),
      answers: [
        { label: t('offer.change'), testID: 'level-offer-accept', onPress: accept },
        {
          label: t('offer.stay', { level: t(`common:levels.${present}`) }),
          kind: 'secondary',
          onPress: dismiss,
        },
      ],
    });
  return (
    <SlimRow
      icon={LEVELS.indexOf(offered) > LEVELS.indexOf(present) ? 'trending-up' : 'swap-vertical'}
      accent={accent}
      title={t('offer.row', { level })}
      testID="level-offer"
      onPress={explain}
      onDecline={dismiss}
    />
  );
}

export const levelOffer: HomeRow = {
  applies: ({ player }) => levelToOffer(player) !== undefined,
  Row: LevelOffer,
};
