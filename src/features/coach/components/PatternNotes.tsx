import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ply } from '../../../chess/line';
import { tagsOf } from '../../../chess/patterns/tagsOf';
import { formatUci } from '../../../chess/uci';
import { AppText } from '../../../components/AppText';

/** Describes the patterns of the line on the board, which may not be the catalogue's own. */
export const PatternNotes = memo(function PatternNotes({
  fen,
  line,
}: {
  readonly fen: string;
  readonly line: readonly Ply[];
}): ReactNode {
  const { t } = useTranslation('coach');
  const moves = line.map(({ move }) => formatUci(move));
  return tagsOf(fen, moves).map((tag) => (
    <AppText key={tag} variant="caption" tone="inkSoft">
      <AppText variant="control">{t(`patterns.${tag}.name`)}.</AppText> {t(`patterns.${tag}.description`)}
    </AppText>
  ));
});
