import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Puzzle } from '../catalogue/puzzle';
import type { Group } from '../training/nearest';
import type { Place } from '../training/next';
import type { TestSource } from '../training/tests';

export type Routes = {
  Profiles: undefined;
  ProfileEditor: { profileId?: string };
  Home: undefined;
  Level: undefined;
  Themes: undefined;
  PuzzleMap: Group;
  Practice: { puzzleId: string; place: Place };
  Mistakes: undefined;
  TestBuilder: { source: TestSource };
  TestRunner: { testId: string };
  TestSummary: { testId: string };
  TestReview: { testId: string; index: number };
  TestHistory: undefined;
  Progress: undefined;
  Settings: undefined;
  About: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation is given its types
    interface RootParamList extends Routes {}
  }
}

/** Opens a puzzle as part of its own group. */
export function inItsGroup({ id, level, theme }: Puzzle): Routes['Practice'] {
  return { puzzleId: id, place: { kind: 'group', level, theme } };
}
