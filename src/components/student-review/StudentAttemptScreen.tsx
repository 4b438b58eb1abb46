import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerLine } from '@/src/components/shared/classes/AnswerLine';
import { QueryContent } from '@/src/components/shared/QueryContent';
import { PagedRowGroup, SectionLabel, StackScreen, Text } from '@/src/components/ui';
import { type ReviewedQuestion, useGetAttemptReviewQuery } from '@/src/data/api';
import { useLiveClass } from '@/src/hooks/useLiveClass';
import { spacing } from '@/src/theme';

import { AcceptWorkCard } from './AcceptWorkCard';
import { AttemptSummary } from './AttemptSummary';

function QuestionRow({
  question,
  answer,
  lateAnswer,
  number,
}: ReviewedQuestion & { number: number }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong">
        {number}. {question.prompt}
      </Text>
      <AnswerLine
        label={lateAnswer ? 'On-time answer' : 'Student’s answer'}
        question={question}
        selectedIndexes={answer?.selectedIndexes ?? []}
        isCorrect={answer?.correct ?? false}
      />
      {lateAnswer && (
        <AnswerLine
          label="Late answer"
          question={question}
          selectedIndexes={lateAnswer.selectedIndexes}
          isCorrect={lateAnswer.correct}
        />
      )}
      {!answer?.correct && !lateAnswer?.correct && (
        <AnswerLine
          label="Correct answer"
          question={question}
          selectedIndexes={question.correctIndexes}
          isCorrect
        />
      )}
    </View>
  );
}

function describeAnswers(questions: ReviewedQuestion[]): string {
  const correctCount = questions.filter(({ answer }) => answer?.correct).length;
  return `Answers · ${correctCount} of ${questions.length} right`;
}

export function StudentAttemptScreen(): ReactElement {
  const { classId, attemptId } = useLocalSearchParams<{ classId: string; attemptId: string }>();
  const query = useGetAttemptReviewQuery({ classId, attemptId });
  useLiveClass(classId, query.refetch);

  return (
    <StackScreen title={query.data?.attempt.lessonTitle ?? 'Attempt'}>
      <QueryContent query={query} errorTitle="This attempt didn’t load">
        {(review) => (
          <>
            <AttemptSummary classId={classId} attempt={review.attempt} />
            {review.canAccept && <AcceptWorkCard classId={classId} review={review} />}
            {review.questions.length > 0 && (
              <SectionLabel>{describeAnswers(review.questions)}</SectionLabel>
            )}
            <PagedRowGroup>
              {review.questions.map((reviewedQuestion, index) => (
                <QuestionRow key={index} number={index + 1} {...reviewedQuestion} />
              ))}
            </PagedRowGroup>
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg },
});
