import { type ReactNode, useState } from 'react';
import type { EndingId } from '../../../chess/endings/material';
import { useChase } from '../useChase';
import { ChaseSummary } from './ChaseSummary';
import { ChaseView } from './ChaseView';
import { MethodPictures } from './MethodPictures';

/** One position after another. A look at the method keeps the position in hand. */
export function Chases({ id }: { readonly id: EndingId }): ReactNode {
  const open = useChase(id);
  const [page, setPage] = useState<'board' | 'method' | 'summary'>('board');
  if (page === 'method') return <MethodPictures id={id} onToBoard={() => setPage('board')} />;
  if (page === 'board') {
    return (
      <ChaseView {...open} id={id} onMethod={() => setPage('method')} onSummary={() => setPage('summary')} />
    );
  }
  const startAfreshFrom = (first: 'board' | 'method'): void => {
    open.startAfresh();
    setPage(first);
  };
  return <ChaseSummary id={id} chase={open.chase} onAfresh={startAfreshFrom} />;
}
