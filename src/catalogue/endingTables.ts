import { toByteArray } from 'base64-js';
import { inflateSync } from 'fflate';
import type { EndingId } from '../chess/endings/material';

interface PackedTable {
  /** Deflated, in base64. */
  readonly distances: string;
}

const ASSETS: Readonly<Record<EndingId, () => PackedTable>> = {
  twoRooks: () => require('../../assets/endings/twoRooks.json'),
  queen: () => require('../../assets/endings/queen.json'),
  rook: () => require('../../assets/endings/rook.json'),
  twoBishops: () => require('../../assets/endings/twoBishops.json'),
  bishopAndKnight: () => require('../../assets/endings/bishopAndKnight.json'),
};

const unpacked: Partial<Record<EndingId, Uint8Array>> = {};

/** Each table is read and unpacked when it is first asked for. */
export function loadEndingTable(id: EndingId): Uint8Array {
  return (unpacked[id] ??= inflateSync(toByteArray(ASSETS[id]().distances)));
}
