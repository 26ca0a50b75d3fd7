import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { GlyphButton } from './Button';
import { layout } from './layout';
import { UnsavedSlot } from './UnsavedSlot';

const TITLE_BAR_HEIGHT = 64;

/** Bars never scroll away, so their text grows less than the rest. */
export const BAR_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 } as const;

interface Props {
  readonly overline: string;
  readonly title: string;
  /** Stands where the back button would. */
  readonly leading?: ReactNode;
  readonly children?: ReactNode;
}

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const screensBelow = useNavigationState(({ routes }) => routes.findIndex((route) => route.key === key));
  return (
    <GlyphButton
      icon="chevron-back"
      label={t('back')}
      testID="back"
      hasTwin={screensBelow > 1}
      onPress={() => navigation.goBack()}
    />
  );
}

export function TitleBar({ overline, title, leading, children }: Props): ReactNode {
  return (
    <View style={[layout.roomyRow, styles.bar]}>
      {leading ?? <BackButton />}
      <View style={layout.fill}>
        <UnsavedSlot>
          <AppText
            variant="label"
            tone="inkQuiet"
            {...BAR_TEXT}
            numberOfLines={2}
            style={styles.roomForAccents}
          >
            {overline}
          </AppText>
        </UnsavedSlot>
        <AppText variant="title" role="heading" {...BAR_TEXT} numberOfLines={2}>
          {title}
        </AppText>
      </View>
      {children && <View style={layout.row}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TITLE_BAR_HEIGHT },
  roomForAccents: { paddingTop: 2, marginTop: -2 },
});
