import { useTranslation } from 'react-i18next';
import { ask } from '../../components/Dialog';
import { useActions } from '../../state/useApp';
import type { Player } from '../../training/player';
import { countsOf } from '../../training/progress';

export function useAskToDelete(onDeleted?: () => void): (player: Player) => void {
  const { t } = useTranslation('profiles');
  const { deleteProfile } = useActions();
  return ({ profile, progress }) => {
    const confirm = (): void => {
      deleteProfile(profile.id);
      onDeleted?.();
    };
    ask({
      title: t('delete.title', { name: profile.name }),
      message: t('delete.message', { count: countsOf(progress).solved }),
      finalAnswer: { label: t('delete.confirm'), testID: 'delete-confirm', onPress: confirm },
    });
  };
}
