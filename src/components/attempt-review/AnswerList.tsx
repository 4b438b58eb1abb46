import { type ReactElement, useState } from 'react';

import { BlockView, QuestionView } from '@/src/components/lesson';
import { CaseDebrief } from '@/src/components/lesson/case/CaseDebrief';
import { getVerdict } from '@/src/components/lesson/question/QuestionFeedback';
import { Icon, ListRow, RowGroup, SectionLabel, Sheet } from '@/src/components/ui';
import type { Answer, Lesson } from '@/src/data/api';
import { findSelection, isCorrect } from '@/src/data/attempts/answers';

type Props = { lesson: Lesson; answers: Answer[] };

/** Each question with the learner's answer, which opens with its sound and explanation. */
export function AnswerList({ lesson, answers }: Props): ReactElement | null {
  const [shownIndex, setShownIndex] = useState<number>();
  const items = lesson.blocks.flatMap((block) => {
    const { question } = block;
    if (!question) return [];
    const selectedIndexes = findSelection(answers, block.id) ?? [];
    return { block, question, selectedIndexes, isCorrect: isCorrect(question, selectedIndexes) };
  });
  if (items.length === 0) return null;

  const correctCount = items.filter((item) => item.isCorrect).length;
  return (
    <>
      <SectionLabel>{`${correctCount} of ${items.length} correct`}</SectionLabel>
      <RowGroup>
        {items.map(({ block, question, selectedIndexes, isCorrect }, index) => (
          <ListRow
            key={block.id}
            title={question.prompt}
            detail={
              selectedIndexes.length === 0
                ? 'Not answered'
                : `Your answer: ${selectedIndexes.map((choiceIndex) => question.choices[choiceIndex]).join('; ')}`
            }
            leading={
              <Icon
                name={isCorrect ? 'check-circle' : 'close-circle'}
                tone={isCorrect ? 'success' : 'error'}
                label={getVerdict(question, selectedIndexes)}
              />
            }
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
