import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { LessonId } from '../course/course';
import { useLessonTitle } from '../useLessonTitle';

export function NextLessonButton({ id }: { readonly id: LessonId }): ReactNode {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  return (
    <Button
      label={t('nextLesson', { title: useLessonTitle()(id) })}
      icon="play"
      testID="learn-next"
      onPress={() => navigation.navigate('Lesson', { id, isInCourse: true })}
    />
  );
}
