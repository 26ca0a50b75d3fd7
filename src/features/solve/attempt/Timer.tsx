import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { BAR_TEXT } from '../../../components/TitleBar';
import { stopwatchText } from '../../../i18n/formats';
import { skinnedSheet } from '../../../theme/skin';
import { radius, size } from '../../../theme/tokens';

const TICK_MS = 200;

/** Ticks by itself, so that the passing time renders nothing else. */
export function Timer({ readMs }: { readonly readMs: () => number }): ReactNode {
  const { t } = useTranslation('solve');
  const styles = useSheet();
  const [, setSeconds] = useState(0);
  useEffect(() => {
    const ticker = setInterval(() => setSeconds(Math.floor(readMs() / 1000)), TICK_MS);
    return () => clearInterval(ticker);
  }, [readMs]);
  const time = stopwatchText(readMs());
  return (
    <View accessible role="timer" aria-label={t('time', { time })} style={[layout.tightRow, styles.timer]}>
      <Icon name="stopwatch-outline" size={16} tone="inkSoft" />
      <AppText variant="figure" testID="timer" {...BAR_TEXT}>
        {time}
      </AppText>
    </View>
  );
}

const useSheet = skinnedSheet((skin) => ({
  timer: {
    height: size.touch,
    paddingHorizontal: 12,
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: skin.line,
  },
}));
