import type { ReactElement } from 'react';

import { ClipPlayer } from '@/src/components/shared/audio';
import { BlockView } from '@/src/components/shared/lesson/blocks/BlockView';
import { ChoiceList } from '@/src/components/shared/lesson/question/ChoiceList';
import { StepHeading } from '@/src/components/shared/lesson/StepHeading';
import { Text } from '@/src/components/ui';
import type { AssessmentBlock } from '@/src/data/api';

type Props = {
  block: AssessmentBlock;
  /** The IDs of all the question blocks, in order. */
  questionIds: string[];
  selectedIndexes: number[];
  onChange: (selectedIndexes: number[]) => void;
};

export function AssessmentBlockView({
  block,
  questionIds,
  selectedIndexes,
  onChange,
}: Props): ReactElement {
  const { id, question, audioUrls } = block;
  return (
    <>
      {question && (
        <>
          <Text variant="overline" tone="secondary" tabular>
            {`Question ${questionIds.indexOf(id) + 1} of ${questionIds.length}`}
          </Text>
          <StepHeading>{question.prompt}</StepHeading>
        </>
      )}
      <BlockView block={block} />
      {audioUrls.map((audioUrl, index) => (
        <ClipPlayer
          key={audioUrl}
          clip={{ audioUrl }}
          title={audioUrls.length > 1 ? `Sound ${index + 1}` : undefined}
        />
      ))}
      {question && (
        <ChoiceList question={question} selectedIndexes={selectedIndexes} onChange={onChange} />
      )}
    </>
  );
}
