import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Tag } from '../../../chess/patterns/tags';
import type { Routes } from '../../../navigation/routes';

/** Lays a pattern's lesson over the study, to which Back returns. */
export function useOpenLesson(): (pattern: Tag) => void {
  const navigation = useNavigation();
  return useCallback(
    (id) => navigation.dispatch(StackActions.push('Lesson', { id } satisfies Routes['Lesson'])),
    [navigation],
  );
}
