import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { layout } from '../../../components/layout';
import { BackButton, TitleBar } from '../../../components/TitleBar';
import { UnsavedSlot } from '../../../components/UnsavedSlot';
import { space } from '../../../theme/tokens';
import { HEADER_HEIGHT } from './arrangement';
import { Caption } from './Caption';
import { FittedLine } from './FittedLine';
import { textWidth } from './textWidth';
import { useArrangement } from './useArrangement';

const STRIP_HEIGHT = 4;
const FIGURE_SIZE = 13;

/** What stands at the end of the headline, such as "Mate in 2" or the change of rating. */
export interface KeyFigure {
  /** All that one header row has room for. */
  readonly text: string;
  readonly color: string;
  readonly testID?: string;
  /** How two header rows show it. */
  readonly inFull: ReactNode;
}

export interface BoardHeaderProps {
  readonly overline: string;
  readonly title: string;
  /** Stands for the overline and the title in one header row. The title, unless given. */
  readonly briefTitle?: string;
  /** Stands where the back button would. */
  readonly leading?: ReactNode;
  /** At the end of the title bar: a clock, or up to two square buttons. */
  readonly barEnd?: ReactNode;
  /** A `StepStrip`. Its place is always kept. */
  readonly strip?: ReactNode;
  readonly emblem: ReactNode;
  readonly headline: string;
  /** It may end in a tagged move, as in a note. */
  readonly caption: string;
  /** Stands before the caption. */
  readonly time?: string;
  readonly figure?: KeyFigure;
}

/** The title bar and the headline, at a height that no content changes. */
export function BoardHeader(props: BoardHeaderProps): ReactNode {
  const { overline, title, briefTitle = title, leading, barEnd, emblem, headline, figure } = props;
  const { hasOneHeaderRow, panelWidth } = useArrangement();
  const [room, setRoom] = useState(panelWidth);
  const measure = ({ nativeEvent }: LayoutChangeEvent): void => {
    // A browser gives a covered screen no width.
    if (nativeEvent.layout.width > 0) setRoom(nativeEvent.layout.width);
  };
  const strip = <View style={styles.strip}>{props.strip}</View>;

  if (hasOneHeaderRow) {
    const figureWidth = figure ? textWidth(figure.text, FIGURE_SIZE) + space.tight : 0;
    return (
      <View style={styles.oneRow}>
        <View style={[layout.row, layout.fill]}>
          {leading ?? <BackButton />}
          <View style={[layout.fill, styles.clearOfStrip]} onLayout={measure}>
            <UnsavedSlot>
              <FittedLine text={briefTitle} room={room} variant="micro" tone="inkQuiet" role="heading" />
            </UnsavedSlot>
            <View style={[layout.row, styles.closeSet]}>
              <FittedLine text={headline} room={room - figureWidth} variant="title" testID="solve-title" />
              {figure && (
                <AppText
                  variant="control"
                  color={figure.color}
                  testID={figure.testID}
                  allowFontScaling={false}
                >
                  {figure.text}
                </AppText>
              )}
            </View>
            <Caption text={props.caption} time={props.time} room={room} variant="micro" />
          </View>
          {barEnd && <View style={layout.tightRow}>{barEnd}</View>}
        </View>
        {strip}
      </View>
    );
  }
  return (
    <View style={styles.twoRows}>
      <View style={styles.bar}>
        <TitleBar overline={overline} title={title} leading={leading}>
          {barEnd}
        </TitleBar>
      </View>
      {strip}
      <View style={[layout.row, layout.fill]}>
        {emblem}
        <View style={[layout.fill, styles.underTitle]} onLayout={measure}>
          <FittedLine text={headline} room={room} variant="headline" testID="solve-title" />
          <Caption text={props.caption} time={props.time} room={room} variant="caption" />
        </View>
        {figure?.inFull}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  oneRow: { height: HEADER_HEIGHT.oneRow, paddingBottom: 1 },
  twoRows: { height: HEADER_HEIGHT.twoRows },
  bar: { height: 54, justifyContent: 'center' },
  strip: { height: STRIP_HEIGHT },
  clearOfStrip: { top: -2 },
  closeSet: { marginVertical: -2 },
  underTitle: { marginLeft: 4 },
});
