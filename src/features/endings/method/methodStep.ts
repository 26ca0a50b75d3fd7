import type { PictureStep } from '../../learn/course/lesson';

export interface MethodStep extends PictureStep {
  /** The lone king's box is lit, move after move. */
  readonly showsBox?: boolean;
}
