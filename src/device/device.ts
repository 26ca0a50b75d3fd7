export type Vibration = 'move' | 'solved' | 'failed';

/** What the app asks of the phone. Nothing here throws: what a phone cannot do is skipped. */
export interface Device {
  /** A language tag such as `es-MX`. */
  locale: string;
  vibrate(kind: Vibration): void;
  keepAwake(on: boolean): void;
}
