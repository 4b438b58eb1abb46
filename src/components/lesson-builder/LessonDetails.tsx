import type { ReactElement } from 'react';

import { type Option, RowGroup, SelectRow, TextField } from '@/src/components/ui';
import type { Category } from '@/src/data/api';
import { LESSON_LIMITS } from '@/src/data/authoring/lessonContent';
import { CATEGORIES, categoryNames } from '@/src/theme';

import type { Draft } from './DraftGuard';
import { listMinuteOptions } from './minuteOptions';

type Props = { draft: Draft };

const CATEGORY_OPTIONS: Option<Category | 'mixed'>[] = [
  ...CATEGORIES.map((value) => ({ value, label: categoryNames[value] })),
  { value: 'mixed', label: 'Mixed' },
];

/** The optional fields, which describe the lesson in students' lists. */
export function LessonDetails({ draft: { content, update } }: Props): ReactElement {
  return (
    <>
      <RowGroup>
        <SelectRow
          label="Body system"
          options={CATEGORY_OPTIONS}
          value={content.category ?? 'mixed'}
          onChange={(value) =>
            update((current) => ({ ...current, category: value === 'mixed' ? null : value }))
          }
        />
        {content.timeLimitMin === null && (
          <SelectRow
            label="Estimated time"
            options={listMinuteOptions(content.durationMin)}
            value={content.durationMin}
            onChange={(durationMin) => update((current) => ({ ...current, durationMin }))}
          />
        )}
      </RowGroup>
      <TextField
        label="Summary (optional)"
        hint="One sentence that tells students what this covers."
        multiline
        value={content.summary}
        maxLength={LESSON_LIMITS.summary}
        onChangeText={(summary) => update((current) => ({ ...current, summary }))}
      />
    </>
  );
}
