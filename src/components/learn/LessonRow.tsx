import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openLesson } from '@/src/components/shared/lesson/navigation';
import { Icon, ListRow, ProgressBar } from '@/src/components/ui';
import type { LessonSummary } from '@/src/data/api';
import { selectOpenAttempt } from '@/src/data/attempts/attemptsSlice';
import { hasProgress } from '@/src/data/attempts/openAttempt';
import { findUnsyncedAttempt, selectUnsyncedAttempts } from '@/src/data/attempts/unsyncedAttempts';
import { lessonTypeIcons } from '@/src/data/lessons/lessonTypes';
import { useAppSelector } from '@/src/hooks/useStore';
import { categoryIcons, spacing } from '@/src/theme';

import { describeLesson } from './describeLesson';
import { LessonDownloadButton } from './LessonDownloadButton';

type Props = { lesson: LessonSummary; isLocked: boolean };

export function LessonRow({ lesson, isLocked }: Props): ReactElement {
  const savedAttempt = useAppSelector((state) => selectOpenAttempt(state, lesson.id));
  const attempt = savedAttempt && hasProgress(savedAttempt) ? savedAttempt : undefined;
  const unsyncedAttempt = findUnsyncedAttempt(useAppSelector(selectUnsyncedAttempts), lesson.id);
  const { category } = lesson;

  function renderStatus(): ReactElement | undefined {
    if (isLocked) return <Icon name="lock-outline" tone="secondary" label="Premium" />;
    if (unsyncedAttempt?.failure) return <Icon name="cloud-alert" tone="error" />;
    if (unsyncedAttempt) return <Icon name="cloud-sync-outline" tone="secondary" />;
    if (lesson.completed) return <Icon name="check-circle" tone="success" />;
    return undefined;
  }

  return (
    <ListRow
      icon={category ? categoryIcons[category] : lessonTypeIcons[lesson.type]}
      family={category ?? 'brand'}
      title={lesson.title}
      detail={describeLesson(lesson, attempt, unsyncedAttempt)}
      trailing={renderStatus()}
      trailingAction={
        !isLocked && lesson.type !== 'assessment' && <LessonDownloadButton lesson={lesson} />
      }
      onPress={() => (isLocked ? router.push('/paywall') : openLesson(lesson.id))}
    >
      {attempt && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar
            label="Progress"
            fraction={(attempt.stepIndex + 1) / attempt.stepCount}
            family={category ?? 'brand'}
          />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs },
});
