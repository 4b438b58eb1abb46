import findLastIndex from 'lodash/findLastIndex';

import type { Answer, Block, LessonContent, Patient, PatientClip } from '../api';

/** A saved lesson, or a draft, which has no `patientClip`. */
export type PlayableLesson = LessonContent & { patientClip?: PatientClip | null };

export type CasePatient = Patient & PatientClip;

export type CaseStage = 'history' | 'examination' | 'findings' | 'debrief';

export type Step = { block: Block } | { stage: CaseStage; patient: CasePatient };

export function findCasePatient({ patient, patientClip }: PlayableLesson): CasePatient | undefined {
  return patient && patientClip ? { ...patient, ...patientClip } : undefined;
}

/** Each block is one step. A case's patient adds two steps before the blocks and two after. */
export function listSteps(lesson: PlayableLesson): Step[] {
  const blockSteps = lesson.blocks.map((block) => ({ block }));
  const patient = findCasePatient(lesson);
  if (!patient) return blockSteps;
  return [
    { stage: 'history', patient },
    { stage: 'examination', patient },
    ...blockSteps,
    { stage: 'findings', patient },
    { stage: 'debrief', patient },
  ];
}

/** Returns the index of the step after the last answered one, for an attempt begun on another device. */
export function findResumeIndex(
  steps: (Step | { block: { id: string } })[],
  answers: Answer[],
): number {
  const lastAnsweredIndex = findLastIndex(
    steps,
    (step) => 'block' in step && answers.some(({ blockId }) => blockId === step.block.id),
  );
  return Math.min(lastAnsweredIndex + 1, steps.length - 1);
}
