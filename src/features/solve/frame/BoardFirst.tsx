import { createContext, type ReactNode, useContext, useDeferredValue } from 'react';

const BoardContext = createContext<ReactNode>(null);

/** Where the board of the `BoardFirst` above it is drawn. */
export function BoardPlace(): ReactNode {
  return useContext(BoardContext);
}

interface Props {
  readonly board: ReactNode;
  /** A `BoardScreen` with a `BoardPlace` for its board. */
  readonly children: ReactNode;
}

/** Paints a change of the board at once. The screen around it, with its buttons, follows a moment later. */
export function BoardFirst({ board, children }: Props): ReactNode {
  return <BoardContext value={board}>{useDeferredValue(children)}</BoardContext>;
}
