import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PieceIcon } from '../board/PieceIcon';
import type { Role } from '../chess/piece';
import { type Skin, skinnedSheet, useSkin } from '../theme/skin';
import { radius, space, withOpacity } from '../theme/tokens';
import { useLargeText } from '../theme/useLargeText';
import { AppText } from './AppText';
import { TouchableCard } from './Card';
import { useWideRoom } from './Columns';
import { Glow } from './Glow';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

interface Props {
  /** Gives the card its tint and its test id. */
  readonly name: keyof Skin['cardAccent'];
  readonly title: string;
  readonly caption: string;
  readonly piece: Role;
  /** Stands beside the piece. */
  readonly icon?: IconName;
  /** Smaller pieces on its left and right. */
  readonly escort?: readonly [Role, Role];
  readonly isToppled?: boolean;
  readonly badge?: number;
  readonly onPress: () => void;
}

/** A feature's card on Home. */
export function HomeCard(props: Props): ReactNode {
  const { name, title, caption, piece, icon, escort, isToppled, badge = 0, onPress } = props;
  const { t } = useTranslation();
  const styles = useSheet();
  const accent = useSkin().cardAccent[name];
  const { isSplit } = useWideRoom();
  const isOneOfTwo = useLargeText() || isSplit;
  const scale = isSplit ? 1.6 : 1;
  return (
    <TouchableCard testID={`home-${name}`} onPress={onPress} style={[styles.card, isOneOfTwo && styles.wide]}>
      <View
        style={[
          styles.picture,
          isSplit && styles.growing,
          { height: 54 * scale, backgroundColor: withOpacity(accent, 0.08) },
        ]}
        aria-hidden
      >
        <Glow color={accent} />
        {escort && <PieceIcon role={escort[0]} paint="white" size={28 * scale} />}
        <View style={isToppled && styles.toppled}>
          <PieceIcon role={piece} paint="white" size={42 * scale} />
        </View>
        {escort && <PieceIcon role={escort[1]} paint="white" size={28 * scale} />}
        {icon && <Icon name={icon} size={28 * scale} color={accent} />}
        {badge > 0 && (
          <View style={[layout.centre, styles.badge, { backgroundColor: accent }]}>
            <AppText variant="figureSmall" tone="canvas" allowFontScaling={false}>
              {t('number', { value: badge })}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.words}>
        <AppText variant="strong" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        <AppText variant="micro" tone="inkSoft">
          {caption}
        </AppText>
      </View>
    </TouchableCard>
  );
}

const useSheet = skinnedSheet((skin) => ({
  card: {
    flexBasis: '30%',
    flexGrow: 1,
    minWidth: 100,
    padding: 0,
    overflow: 'hidden',
    backgroundColor: skin.raised,
  },
  wide: { flexBasis: '40%' },
  picture: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  // Not on a phone, where a neighbour's second line of caption would push this card's title down.
  growing: { flexGrow: 1 },
  toppled: { transform: [{ rotate: '-70deg' }] },
  badge: {
    position: 'absolute',
    top: 6,
    right: 6,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
  },
  words: { paddingVertical: space.tight, paddingLeft: 10, paddingRight: 2 },
}));
