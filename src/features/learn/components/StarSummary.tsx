import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Celebration } from '../../../components/Celebration';
import { Glow } from '../../../components/Glow';
import { Screen } from '../../../components/Screen';
import { Stars } from '../../../components/Stars';
import { TitleBar } from '../../../components/TitleBar';
import { useSkin } from '../../../theme/skin';
import type { Heading } from '../../solve/way';

interface Props {
  readonly heading: Heading;
  readonly stars: 1 | 2 | 3;
  readonly caption: string;
  readonly footer: ReactNode;
  readonly children: ReactNode;
}

/** The screen on which stars are won. */
export function StarSummary({ heading, stars, caption, footer, children }: Props): ReactNode {
  const { t } = useTranslation('learn');
  return (
    <Screen
      backdrop={<Glow color={useSkin().star} y={55} strength={0.18} height={380} />}
      top={<TitleBar overline={heading.context} title={heading.title} />}
      footer={footer}
    >
      <View style={styles.middle}>
        <Celebration
          emblem={<Stars count={stars} size={56} />}
          title={t(`summary.titles.${stars}`)}
          caption={caption}
        />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
