import { type ReactElement, useState } from 'react';

import { BlockView } from '@/src/components/shared/lesson/blocks/BlockView';
import { CaseDebrief } from '@/src/components/shared/lesson/case/CaseDebrief';
import { QuestionView } from '@/src/components/shared/lesson/question/QuestionView';
import { RowGroup, SectionLabel, Sheet } from '@/src/components/ui';
import type { Answer, Lesson } from '@/src/data/api';
import { findSelection, isCorrect } from '@/src/data/attempts/answers';

import { AnswerRow } from './AnswerRow';

type Props = { lesson: Lesson; answers: Answer[] };

/** Each question with the learner's answer, which opens with its sound and explanation. */
export function AnswerList({ lesson, answers }: Props): ReactElement | null {
  const [shownIndex, setShownIndex] = useState<number>();
  const items = lesson.blocks.flatMap((block) => {
    const { question } = block;
    if (!question) return [];
    const selectedIndexes = findSelection(answers, block.id) ?? [];
    return { block, question, selectedIndexes };
  });
  if (items.length === 0) return null;

  const correctCount = items.filter((item) =>
    isCorrect(item.question, item.selectedIndexes),
  ).length;
  return (
    <>
      <SectionLabel>{`${correctCount} of ${items.length} correct`}</SectionLabel>
      <RowGroup>
        {items.map(({ block, question, selectedIndexes }, index) => (
          <AnswerRow
            key={block.id}
            question={question}
            selectedIndexes={selectedIndexes}
            onPress={() => setShownIndex(index)}
          />
        ))}
      </RowGroup>
      {lesson.patient && (
        <>
          <SectionLabel>Debrief</SectionLabel>
          <CaseDebrief patient={lesson.patient} />
        </>
      )}
      {shownIndex !== undefined && (
        <Sheet
          visible
          title={`Question ${shownIndex + 1}`}
          onClose={() => setShownIndex(undefined)}
        >
          <QuestionView
            question={items[shownIndex].question}
            selectedIndexes={items[shownIndex].selectedIndexes}
            isAnswered
          >
            <BlockView block={items[shownIndex].block} />
          </QuestionView>
        </Sheet>
      )}
    </>
  );
}
