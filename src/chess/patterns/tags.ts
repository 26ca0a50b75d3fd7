// The keys are Lichess's wherever it has one. A launch reads them, so this file imports no chess code.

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

export const MOTIFS = [
  'sacrifice',
  'quietMove',
  'discoveredCheck',
  'doubleCheck',
  'promotion',
  'deflection',
  'attraction',
  'clearance',
  'interference',
  'capturingDefender',
  'selfBlock',
  'pin',
  'xRayAttack',
  'zugzwang',
  'kingHunt',
] as const;

export const TAGS = [...NAMED_MATES, ...MOTIFS] as const;

export type NamedMate = (typeof NAMED_MATES)[number];
export type Motif = (typeof MOTIFS)[number];
export type Tag = NamedMate | Motif;
