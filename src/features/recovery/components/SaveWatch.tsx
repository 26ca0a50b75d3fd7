import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../../components/Announcement';
import { AppText } from '../../../components/AppText';
import { ask } from '../../../components/Dialog';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { remark } from '../../../components/Remark';
import { Touchable } from '../../../components/Touchable';
import { UnsavedNoticeContext } from '../../../components/UnsavedSlot';
import type { AppData } from '../../../state/appData';
import { useActions, useApp } from '../../../state/useApp';
import { skinnedSheet, useSkin } from '../../../theme/skin';
import { radius, size } from '../../../theme/tokens';

function UnsavedNotice({ cause }: { readonly cause: NonNullable<AppData['unsaved']> }): ReactNode {
  const { t } = useTranslation('recovery');
  const { canvas } = useSkin();
  const styles = useSheet();
  const { retrySaving } = useActions();
  const explain = (): void =>
    ask({
      title: t('unsaved.title'),
      message: t(`unsaved.${cause}.inFull`),
      answers: [{ label: t('tryAgain'), testID: 'save-again', onPress: retrySaving }],
    });
  return (
    <Touchable testID="unsaved" style={styles.target} onPress={explain}>
      <View style={[layout.tightRow, styles.tag]}>
        <Icon name="warning" size={12} color={canvas} />
        <AppText variant="micro" role="alert" color={canvas} allowFontScaling={false} style={styles.words}>
          {t(`unsaved.${cause}.brief`)}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Warns while there is still room to save, and gives every screen below it a notice once saving stops. */
export function SaveWatch({ children }: { readonly children: ReactNode }): ReactNode {
  const { t } = useTranslation('recovery');
  const isNearlyFull = useApp((state) => state.isStorageNearlyFull);
  const unsaved = useApp((state) => state.unsaved);
  useAnnouncement(unsaved && t(`unsaved.${unsaved}.inFull`));
  useEffect(() => {
    if (isNearlyFull) remark(t('nearlyFull'));
  }, [isNearlyFull, t]);
  return (
    <UnsavedNoticeContext value={unsaved && <UnsavedNotice cause={unsaved} />}>
      {children}
    </UnsavedNoticeContext>
  );
}

const useSheet = skinnedSheet((skin) => ({
  // It reaches down over the title, which takes no touch of its own.
  target: {
    position: 'absolute',
    top: 0,
    left: -6,
    right: -10,
    height: size.iconButton,
    alignItems: 'flex-start',
  },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderRadius: radius.cell,
    backgroundColor: skin.status.failed.ink,
  },
  words: { flexShrink: 1, fontFamily: 'sans700', fontSize: 11, lineHeight: 15 },
}));
