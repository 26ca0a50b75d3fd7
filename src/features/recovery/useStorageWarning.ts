import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { remark } from '../../components/Remark';
import { useApp } from '../../state/useApp';

/** Warns while there is still room to save, and when saving stops. */
export function useStorageWarning(): void {
  const { t } = useTranslation('recovery');
  const isNearlyFull = useApp((state) => state.isStorageNearlyFull);
  const unsaved = useApp((state) => state.unsaved);
  useEffect(() => {
    if (isNearlyFull) remark(t('nearlyFull'));
  }, [isNearlyFull, t]);
  useEffect(() => {
    if (unsaved) remark(t('saveFailed'));
  }, [unsaved, t]);
}
