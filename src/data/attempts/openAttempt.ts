import pick from 'lodash/pick';
import { z } from 'zod';

import type { AssessmentBlock, AttemptDetail } from '../api';
import { LESSON_TYPES } from '../lessons/lessonTypes';
import { findResumeIndex, listSteps } from '../lessons/steps';
import { createResponseSchema } from '../responseSchema';

const identitySchema = z.object({
  id: z.string(),
  lessonId: z.string(),
  lessonTitle: z.string(),
  lessonType: z.enum(LESSON_TYPES),
  passMark: z.number(),
});

export const openAttemptSchema = identitySchema.extend({
  lessonVersionId: z.string(),
  assignmentId: z.string().nullable(),
  startedAt: z.string(),
  /** False for an attempt begun offline, which the server first sees when it is submitted. */
  isOnServer: z.boolean(),
  answers: z.array(
    z.object({ blockId: z.string(), selectedIndexes: z.array(z.number()), sequence: z.number() }),
  ),
  stepIndex: z.number(),
  stepCount: z.number(),
  /** An assessment's questions, which have no answer key, and its deadline on the server's clock. */
  assessment: z
    .object({ blocks: z.array(createResponseSchema<AssessmentBlock>()), endsAt: z.string() })
    .optional(),
});

export const attemptResultSchema = identitySchema.extend({
  /** Stays `in_progress` until the server has answered the submission. */
  status: z.enum(['in_progress', 'submitted', 'expired']),
  score: z.number().nullable(),
  hasLateAnswers: z.boolean().default(false),
});

/** An attempt in progress on this device. */
export type OpenAttempt = z.infer<typeof openAttemptSchema>;
export type AttemptResult = z.infer<typeof attemptResultSchema>;

export function toOpenAttempt(detail: AttemptDetail): OpenAttempt {
  const { attempt, lesson, answers, assessmentBlocks } = detail;
  const steps =
    lesson && lesson.type !== 'assessment'
      ? listSteps(lesson)
      : assessmentBlocks.map((block) => ({ block }));
  return {
    ...pick(attempt, 'id', 'lessonId', 'lessonTitle', 'lessonType', 'passMark'),
    ...pick(attempt, 'lessonVersionId', 'assignmentId', 'startedAt'),
    isOnServer: true,
    answers,
    stepIndex: findResumeIndex(steps, answers),
    stepCount: steps.length,
  };
}

/** An attempt that was opened and closed at its first step is not worth resuming, unless it is timed. */
export function hasProgress({ lessonType, stepIndex, answers }: OpenAttempt): boolean {
  return lessonType === 'assessment' || stepIndex > 0 || answers.length > 0;
}
