import type { PracticeItem, PracticeRound } from '../api';

export type PracticeSession = {
  round: PracticeRound;
  stepIndex: number;
  /** By item ID. */
  chosenSoundIds: Partial<Record<string, string>>;
};

type PracticeStep =
  { kind: 'introduction'; soundId: string } | { kind: 'question'; item: PracticeItem };

export function createSession(round: PracticeRound): PracticeSession {
  return { round, stepIndex: 0, chosenSoundIds: {} };
}

/** The new findings are introduced, one by one, before the first question about any of them. */
export function listSteps({ items, newSoundIds }: PracticeRound): PracticeStep[] {
  const steps: PracticeStep[] = items.map((item) => ({ kind: 'question', item }));
  const introductions: PracticeStep[] = newSoundIds.map((soundId) => ({
    kind: 'introduction',
    soundId,
  }));
  const firstNewIndex = items.findIndex(({ soundId }) => newSoundIds.includes(soundId));
  steps.splice(firstNewIndex, 0, ...introductions);
  return steps;
}
