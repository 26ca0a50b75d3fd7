import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PracticeSource } from '../../training/practiceSource';

const SCREEN_OF = {
  map: 'PuzzleMap',
  mistakes: 'Mistakes',
  review: 'Home',
  atMyRating: 'Themes',
  pattern: 'Progress',
} as const;

interface SourceOnScreen {
  readonly name: string;
  readonly returnLabel: string;
  returnThere(): void;
}

/** What a source is called, and the way back to the screen that offers it. */
export function useSource(source: PracticeSource): SourceOnScreen {
  const { t } = useTranslation(['practice', 'common', 'coach']);
  const navigation = useNavigation();
  const cameFromLesson = navigation.getState()?.routes.at(-2)?.name === 'Lesson';
  const screen = cameFromLesson ? 'Lesson' : SCREEN_OF[source.kind];
  const group = source.kind === 'map' ? { level: source.level, theme: source.theme } : undefined;
  const nameOf = (): string => {
    if (source.kind === 'map') return t(`common:themes.${source.theme}`);
    return source.kind === 'pattern' ? t(`coach:patterns.${source.tag}.short`) : t(`names.${source.kind}`);
  };
  return {
    name: nameOf(),
    returnLabel: t(`backTo.${screen}`),
    returnThere: () => navigation.dispatch(StackActions.popTo(screen, group, { merge: true })),
  };
}
