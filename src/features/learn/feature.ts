import type { NavigationAction } from '@react-navigation/native';
import type { Feature } from '../feature';
import { LearnCard } from './components/LearnCard';
import { wayInRow } from './components/WayInRow';
import type { LessonId } from './course/course';
import { learnLocales } from './locales';

declare module '../../navigation/routes' {
  interface Routes {
    Learn: undefined;
    FirstSteps: undefined;
    Lesson: {
      /** A pattern's lesson has its tag for an id. */
      id: LessonId;
      /** Its summary then offers the next lesson. */
      isInCourse?: boolean;
      /** Where its summary leads, in place of going back. */
      onward?: NavigationAction;
    };
    Tour: undefined;
  }
}

export const learn: Feature = {
  locales: learnLocales,
  screens: {
    Learn: () => (require('./screens/LearnScreen') as typeof import('./screens/LearnScreen')).LearnScreen,
    FirstSteps: () =>
      (require('./screens/FirstStepsScreen') as typeof import('./screens/FirstStepsScreen')).FirstStepsScreen,
  },
  boardScreens: {
    Lesson: () => (require('./screens/LessonScreen') as typeof import('./screens/LessonScreen')).LessonScreen,
    Tour: () => (require('./screens/TourScreen') as typeof import('./screens/TourScreen')).TourScreen,
  },
  homeRows: [wayInRow],
  homeCard: LearnCard,
};
