export * from './blocks/BlockView';
export * from './LessonPreview';
export * from './question/QuestionStep';
export * from './question/QuestionView';
export * from './ScoreBadge';
export * from './StepScreen';
