import type {
  Attempt,
  AttemptDetail,
  Block,
  Lesson,
  LessonSummary,
  Question,
  StudentAssignment,
  SubmitAttemptRequest,
} from '@/src/data/api';

import type { FakeRequest, FakeRoutes } from './fakeApi';
import { catalogRoutes } from './soundFixtures';
import { videoRoutes } from './videoFixtures';

export const ATTEMPT_ID = 'attempt-1';

export function buildBlock(id: string, overrides: Partial<Block> = {}): Block {
  return { id, kind: 'text', heading: '', body: '', clips: [], siteIds: [], ...overrides };
}

/** The choices are "Right" and "Wrong". */
export function buildQuestionBlock(id: string, overrides: Partial<Question> = {}): Block {
  const question: Question = {
    type: 'single_choice',
    prompt: `Prompt of ${id}`,
    choices: ['Right', 'Wrong'],
    choiceSoundIds: [],
    correctIndexes: [0],
    explanation: `Explanation of ${id}`,
    ...overrides,
  };
  return buildBlock(id, { kind: 'question', question });
}

export const soundQuestionBlock = buildQuestionBlock('sound-question', {
  type: 'identify_sound',
  clip: { soundId: 'aortic-stenosis', seed: 7 },
  choiceSoundIds: ['aortic-stenosis', 'mitral-regurgitation'],
});

export const quiz: Lesson = {
  id: 'murmurs-quiz',
  versionId: 'murmurs-quiz-v1',
  type: 'quiz',
  title: 'Murmurs',
  summary: 'Tell murmurs apart.',
  category: 'cardiac',
  durationMin: 8,
  nursingTrack: false,
  passMark: 70,
  timeLimitMin: null,
  patientClip: null,
  blocks: ['q1', 'q2', 'q3'].map((id) => buildQuestionBlock(id)),
};

export function buildSummary(
  lesson: Lesson,
  overrides: Partial<LessonSummary> = {},
): LessonSummary {
  const { blocks, patient, patientClip, ...fields } = lesson;
  return {
    ...fields,
    premium: false,
    curated: true,
    stepCount: blocks.length,
    questionCount: blocks.filter(({ question }) => question).length,
    completed: false,
    bestScore: null,
    openAttemptId: null,
    ...overrides,
  };
}

export function buildAssignment(
  lesson: Lesson,
  overrides: Partial<StudentAssignment> = {},
): StudentAssignment {
  return {
    id: 'assignment-1',
    className: 'Nursing year 2',
    lessonId: lesson.id,
    lessonTitle: lesson.title,
    lessonType: lesson.type,
    passMark: lesson.passMark,
    timeLimitMin: lesson.timeLimitMin,
    opensAt: '2020-01-01T12:00:00Z',
    dueAt: '2100-03-15T12:00:00Z',
    maxAttempts: 2,
    submittedCount: 0,
    endedCount: 0,
    bestScore: null,
    archived: false,
    ...overrides,
  };
}

export function buildAttempt(lesson: Lesson, overrides: Partial<Attempt> = {}): Attempt {
  return {
    id: ATTEMPT_ID,
    userId: 'learner-1',
    lessonId: lesson.id,
    lessonVersionId: lesson.versionId,
    lessonTitle: lesson.title,
    lessonType: lesson.type,
    passMark: lesson.passMark,
    assignmentId: null,
    status: 'in_progress',
    startedAt: '2026-01-05T09:00:00Z',
    submittedAt: null,
    receivedAt: null,
    score: null,
    hasLateAnswers: false,
    dueAt: null,
    ...overrides,
  };
}

export function buildDetail(lesson: Lesson, overrides: Partial<AttemptDetail> = {}): AttemptDetail {
  const attempt = buildAttempt(lesson);
  return { attempt, lesson, answers: [], assessmentBlocks: [], remainingMs: null, ...overrides };
}

/** The routes of a server with one lesson. Its open attempt is `ATTEMPT_ID`, and every submission scores 80. */
export function buildLessonRoutes(lesson: Lesson): FakeRoutes {
  return {
    ...catalogRoutes,
    ...videoRoutes,
    'GET /lessons': [buildSummary(lesson)],
    [`GET /lessons/${lesson.id}`]: lesson,
    'GET /me/assignments': [],
    'POST /attempts/start': buildDetail(lesson),
    [`PUT /attempts/${ATTEMPT_ID}/answers`]: null,
    'POST /attempts': ({ body }: FakeRequest) =>
      buildAttempt(lesson, {
        id: (body as SubmitAttemptRequest).id,
        status: 'submitted',
        score: 80,
      }),
  };
}
