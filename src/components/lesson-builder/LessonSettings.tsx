import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { lessonTypeHints } from '@/src/components/shared/authoring/lessonTypeHints';
import {
  RowGroup,
  SegmentedControl,
  SelectRow,
  Stepper,
  Text,
  TextField,
} from '@/src/components/ui';
import { BUILDABLE_TYPES, LESSON_LIMITS, setLessonType } from '@/src/data/authoring/lessonContent';
import { lessonTypeNames } from '@/src/data/lessons/lessonTypes';
import { spacing } from '@/src/theme';

import type { Draft } from './DraftGuard';
import { listMinuteOptions } from './minuteOptions';
import type { Problem } from './problems';

type Props = { draft: Draft; problems: Problem[] };

const PASS_MARK_STEP = 5;
const TYPE_OPTIONS = BUILDABLE_TYPES.map((value) => ({ value, label: lessonTypeNames[value] }));

function getTypeState({ content, saved, isNew }: Draft): { isLocked: boolean; hint?: string } {
  // A saved lesson that has not loaded may be published.
  if (!saved?.published) return { isLocked: !saved && !isNew, hint: lessonTypeHints[content.type] };
  const hint = 'The type can’t change after publishing.';
  const publishedType = saved.content.type;
  // The types differ when another device published the lesson after this one changed its type.
  return content.type === publishedType
    ? { isLocked: true, hint }
    : { isLocked: false, hint: `${hint} Choose ${lessonTypeNames[publishedType]} to save.` };
}

export function LessonSettings({ draft, problems }: Props): ReactElement {
  const { content, update } = draft;
  const { type, timeLimitMin } = content;
  const typeState = getTypeState(draft);
  return (
    <>
      <TextField
        label="Title"
        value={content.title}
        maxLength={LESSON_LIMITS.title}
        error={problems.find(({ field }) => field === 'title')?.message}
        onChangeText={(title) => update((current) => ({ ...current, title }))}
      />
      <View style={styles.type}>
        <SegmentedControl
          label="Type"
          options={TYPE_OPTIONS}
          value={type}
          disabled={typeState.isLocked}
          onChange={(value) => update((current) => setLessonType(current, value))}
        />
        <Text variant="caption" tone="secondary">
          {typeState.hint}
        </Text>
      </View>
      {type !== 'lesson' && (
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
      )}
    </>
  );
}

const styles = StyleSheet.create({
  type: { gap: spacing.xs },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
