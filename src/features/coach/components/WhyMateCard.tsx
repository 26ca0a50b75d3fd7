import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PieceIcon } from '../../../board/PieceIcon';
import { explainMate } from '../../../chess/coach/whyMate';
import { namedMateOf } from '../../../chess/patterns/namedMates';
import { Role, ROLE_NAMES } from '../../../chess/piece';
import type { Position } from '../../../chess/position';
import { type Square, squareName } from '../../../chess/square';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Pill } from '../../../components/Pill';
import { useSkin } from '../../../theme/skin';
import { boardColors, radius, size } from '../../../theme/tokens';

const namesOf = (places: readonly { square: Square }[]): string =>
  places
    .map(({ square }) => squareName(square))
    .sort()
    .join(' ');

function Duty({
  name,
  squares,
  children,
}: {
  readonly name: string;
  readonly squares: string;
  readonly children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.duty} accessible>
      <View style={[layout.centre, styles.badge]}>{children}</View>
      <View style={layout.shrink}>
        <AppText variant="micro" tone="inkSoft">
          {name}
        </AppText>
        <AppText variant="figureSmall">{squares}</AppText>
      </View>
    </View>
  );
}

export const WhyMateCard = memo(function WhyMateCard({
  position,
}: {
  readonly position: Position;
}): ReactNode {
  const { t } = useTranslation(['solve', 'coach', 'common']);
  const skin = useSkin();
  const { checkers, flights, pins, needsDoubleCheck } = explainMate(position);
  const pattern = namedMateOf(position);
  const roles = new Set(
    [...checkers, ...flights.flatMap(({ coveredBy }) => coveredBy)].map(({ role }) => role),
  );
  const blocked = flights.filter(({ blocker }) => blocker);
  const blockers = blocked.every(({ blocker }) => blocker === Role.Pawn) ? 'ownPawns' : 'ownPieces';
  return (
    <Card style={styles.card} testID="why-mate">
      <View style={layout.spread}>
        <AppText variant="label" tone="inkQuiet">
          {t('whyMate.label')}
        </AppText>
        {pattern && <Pill label={t(`coach:patterns.${pattern}.name`)} accent={skin.actionInk} />}
      </View>
      <View style={[layout.wrap, styles.duties]}>
        {[...roles].map((role) => (
          <Duty
            key={role}
            name={t(`common:roles.${ROLE_NAMES[role]}`)}
            squares={
              namesOf(flights.filter(({ coveredBy }) => coveredBy.some((piece) => piece.role === role))) ||
              t('whyMate.check')
            }
          >
            <PieceIcon role={role} paint="onDark" size={17} />
          </Duty>
        ))}
        {blocked.length > 0 && (
          <Duty name={t(`whyMate.${blockers}`, { count: blocked.length })} squares={namesOf(blocked)}>
            <Icon name="close" size={16} color={boardColors.onCoverBadge} />
          </Duty>
        )}
      </View>
      {pins.map(({ piece: pinned, pinner, answer: stops, target }) => (
        <AppText key={pinned.square} variant="caption" tone="inkSoft">
          {t(`whyMate.pin.${stops}`, {
            piece: t(`coach:pieces.${ROLE_NAMES[pinned.role]}`),
            pinned: squareName(pinned.square),
            pinner: squareName(pinner.square),
            target: squareName(target),
          })}
        </AppText>
      ))}
      {needsDoubleCheck && (
        <AppText variant="caption" tone="inkSoft">
          {t('whyMate.doubleCheck')}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 10 },
  duties: { columnGap: 14, rowGap: 6 },
  duty: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  badge: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    borderWidth: size.border,
    borderColor: boardColors.onCoverBadge,
    backgroundColor: boardColors.coverBadge,
  },
});
