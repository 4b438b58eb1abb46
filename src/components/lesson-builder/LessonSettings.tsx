import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type Option,
  RowGroup,
  SegmentedControl,
  SelectRow,
  Stepper,
  Text,
  TextField,
} from '@/src/components/ui';
import type { LessonType } from '@/src/data/api';
import { BUILDABLE_TYPES, LIMITS, setLessonType } from '@/src/data/authoring/lessonContent';
import { lessonTypeNames } from '@/src/data/lessons/lessonTypes';
import { spacing } from '@/src/theme';

import type { Draft } from './DraftGuard';
import type { Problem } from './problems';

type Props = { draft: Draft; problems: Problem[] };

const COMMON_MINUTES = [1, 2, 5, 10, 15, 20, 25, 30, 40, 45, 50, 60, 75, 90, 120, 180];
const PASS_MARK_STEP = 5;
const TYPE_OPTIONS = BUILDABLE_TYPES.map((value) => ({ value, label: lessonTypeNames[value] }));

export const lessonTypeHints: Partial<Record<LessonType, string>> = {
  lesson: 'Teach step by step. Questions are optional.',
  quiz: 'Practice, with feedback after each question.',
  assessment: 'Timed, with hidden answers. Use it for grades.',
};

/** A copy of a curated lesson can have a duration that is not among the common ones. */
export function listMinuteOptions(currentMinutes: number): Option<number>[] {
  const minutes = sortBy(union(COMMON_MINUTES, [currentMinutes]));
  return minutes.map((value) => ({ value, label: `${value} min` }));
}

export function LessonSettings({ draft, problems }: Props): ReactElement {
  const { content, saved, update } = draft;
  const { type, timeLimitMin } = content;
  return (
    <>
      <TextField
        label="Title"
        value={content.title}
        maxLength={LIMITS.title}
        error={problems.find(({ field }) => field === 'title')?.message}
        onChangeText={(title) => update((current) => ({ ...current, title }))}
      />
      <View style={styles.type}>
        <SegmentedControl
          label="Type"
          options={TYPE_OPTIONS}
          value={type}
          disabled={saved?.published}
          onChange={(value) => update((current) => setLessonType(current, value))}
        />
        <Text variant="caption" tone="secondary">
          {saved?.published ? 'The type can’t change after publishing.' : lessonTypeHints[type]}
        </Text>
      </View>
      <RowGroup>
        <View style={styles.row}>
          <Stepper
            label="Pass mark"
            value={content.passMark}
            min={0}
            max={100}
            step={PASS_MARK_STEP}
            formatValue={(value) => `${value}%`}
            onChange={(passMark) => update((current) => ({ ...current, passMark }))}
          />
        </View>
        {timeLimitMin !== null && (
          <SelectRow
            label="Time limit"
            options={listMinuteOptions(timeLimitMin)}
            value={timeLimitMin}
            onChange={(value) =>
              update((current) => ({ ...current, timeLimitMin: value, durationMin: value }))
            }
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  type: { gap: spacing.xs },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
