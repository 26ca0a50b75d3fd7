import { type Motif, MOTIFS } from './motifs';

/** Names follow Lichess's keys wherever Lichess has one. */
export const NAMED_MATES = [
  'backRankMate',
  'smotheredMate',
  'anastasiaMate',
  'arabianMate',
  'hookMate',
  'bodenMate',
  'doubleBishopMate',
  'dovetailMate',
  'epauletteMate',
  'swallowstailMate',
  'operaMate',
  'pillsburysMate',
  'morphysMate',
  'cornerMate',
  'killBoxMate',
  'triangleMate',
  'vukovicMate',
  'blindSwineMate',
  'balestraMate',
  'damianoMate',
  'ladderMate',
  'lolliMate',
  'grecoMate',
  'anderssenMate',
  'blackburneMate',
] as const;

export const TAGS = [...NAMED_MATES, ...MOTIFS] as const;

export type NamedMate = (typeof NAMED_MATES)[number];
export type Tag = NamedMate | Motif;
