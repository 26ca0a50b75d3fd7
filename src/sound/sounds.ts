export type SoundName = 'move' | 'capture' | 'check' | 'solved' | 'failed';

export interface Speaker {
  /** Never throws: a sound that cannot play is skipped. */
  play(name: SoundName): void;
}
