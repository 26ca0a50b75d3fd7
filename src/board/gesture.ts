import { NO_SQUARE, type Square } from '../chess/square';
import { type BoardLayout, cornerOf, placeOf, type Point, squareUnder } from './layout';
import type { InputMode, OfferedMove } from './types';

/** Less travel than this, in squares, is a tap with a wobble. */
const WOBBLE = 0.25;

export interface Drag extends Point {
  /** A finger would hide the piece; a mouse pointer does not. */
  readonly lifted: boolean;
}

/** The board as it is now, and what a gesture can do to it. */
export interface GestureTarget {
  readonly offers: readonly OfferedMove[];
  readonly layout: BoardLayout;
  readonly input: InputMode;
  readonly selected: Square;
  canHold(square: Square): boolean;
  select(square: Square): void;
  /** More than one move means a promotion. */
  choose(moves: readonly OfferedMove[], dropped: boolean): void;
  drag(finger: Drag | null): void;
}

interface Press {
  readonly square: Square;
  readonly start: Drag;
  readonly holdsPiece: boolean;
  readonly wasSelected: boolean;
  travelled: boolean;
}

/** Turns presses into moves. A move is made only on release, so an interrupted touch never makes one. */
export class BoardGesture {
  private current: Press | undefined;
  private board!: GestureTarget;

  /** To be called before the first touch, and at each change. */
  follow(board: GestureTarget): void {
    if (this.current) {
      const isPieceGone = board.selected === NO_SQUARE && this.board.selected === this.current.square;
      if (isPieceGone || board.layout !== this.board.layout) this.interrupt();
    }
    this.board = board;
  }

  /** Whether the finger that is down would drag a piece. */
  get carriesPiece(): boolean {
    return this.current?.holdsPiece === true && this.board.input !== 'tap';
  }

  /** `finger` is measured from the corner of the place. */
  press(place: number, finger: Drag): void {
    const { layout } = this.board;
    const square = placeOf(place, layout.bottom);
    const holdsPiece = this.tapsTo(square).length === 0 && this.board.canHold(square);
    this.current = {
      square,
      start: shifted(finger, cornerOf(square, layout)),
      holdsPiece,
      wasSelected: square === this.board.selected,
      travelled: false,
    };
    if (holdsPiece) this.select(square);
  }

  /** `travel` is measured from where the press began. */
  move(travel: Point): void {
    const { current, board } = this;
    if (!current) return;
    current.travelled ||= Math.hypot(travel.x, travel.y) > board.layout.squareSize * WOBBLE;
    if (current.travelled && current.holdsPiece && board.input !== 'tap')
      board.drag(shifted(current.start, travel));
  }

  release(travel: Point): void {
    this.move(travel);
    const { current, board } = this;
    if (!current) return;
    this.current = undefined;
    const square = current.travelled
      ? squareUnder(shifted(current.start, travel), board.layout)
      : current.square;
    if (!current.holdsPiece) {
      if (square === current.square && board.input !== 'drag') this.tap(square);
    } else if (square === current.square) {
      const putsDown = board.input === 'drag' || (current.wasSelected && !current.travelled);
      this.select(putsDown ? NO_SQUARE : square);
    } else if (board.input !== 'tap') {
      const moves = this.movesBetween(current.square, square);
      if (moves.length > 0) board.choose(moves, true);
      else this.select(NO_SQUARE);
    }
  }

  interrupt(): void {
    if (this.current?.holdsPiece) this.select(NO_SQUARE);
    this.current = undefined;
  }

  /** A whole tap at once: how a keyboard or a screen reader moves, whatever the input setting. */
  activate(place: number): void {
    this.tap(placeOf(place, this.board.layout.bottom));
  }

  private tap(square: Square): void {
    const moves = this.tapsTo(square);
    if (moves.length > 0) this.board.choose(moves, false);
    else this.select(this.board.canHold(square) ? square : NO_SQUARE);
  }

  private select(square: Square): void {
    this.board.drag(null);
    this.board.select(square);
  }

  private tapsTo(to: Square): OfferedMove[] {
    return this.movesBetween(this.board.selected, to).filter(({ dragOnly }) => !dragOnly);
  }

  private movesBetween(from: Square, to: Square): OfferedMove[] {
    return this.board.offers.filter((offer) => offer.from === from && offer.to === to);
  }
}

function shifted(start: Drag, travel: Point): Drag {
  return { x: start.x + travel.x, y: start.y + travel.y, lifted: start.lifted };
}
