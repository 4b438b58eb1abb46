import type { Block, LessonContent, Patient, PatientClip } from '@/src/data/api';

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
