import type { Block, LessonContent, OwnLesson } from '@/src/data/api';
import { createBlock, createLessonContent } from '@/src/data/authoring/lessonContent';

import type { FakeRequest, FakeRoutes } from './fakeApi';
import { catalogRoutes } from './soundFixtures';

export const LESSON_ID = 'lesson-1';
export const LESSON_PATH = `/me/lessons/${LESSON_ID}`;

export function buildTextBlock(body: string): Block {
  return { ...createBlock('text'), id: body.toLowerCase(), body };
}

/** A saved, unpublished lesson titled "Murmurs" at revision 3. */
export function buildOwnLesson(blocks: Block[], overrides: Partial<OwnLesson> = {}): OwnLesson {
  return {
    id: LESSON_ID,
    revision: 3,
    content: { ...createLessonContent('lesson'), title: 'Murmurs', blocks },
    published: false,
    hasDraft: true,
    problems: {},
    ...overrides,
  };
}

/** Serves `initialLesson`, and stores each save and publication of it. */
export function createLessonRoutes(initialLesson: OwnLesson): FakeRoutes {
  let lesson = initialLesson;
  return {
    ...catalogRoutes,
    [`GET ${LESSON_PATH}`]: () => lesson,
    [`PUT ${LESSON_PATH}`]: ({ body }: FakeRequest) => {
      const { content } = body as { content: LessonContent };
      lesson = { ...lesson, content, revision: lesson.revision + 1 };
      return lesson;
    },
    [`POST ${LESSON_PATH}/publish`]: () => {
      lesson = { ...lesson, published: true, hasDraft: false };
      return lesson;
    },
  };
}
