import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Option, SectionLabel, SegmentedControl, Text, TextField } from '@/src/components/ui';
import type { Question, QuestionType, Sound } from '@/src/data/api';
import { LESSON_LIMITS } from '@/src/data/authoring/lessonContent';
import { useSoundCatalog } from '@/src/hooks/useSoundCatalog';
import { spacing } from '@/src/theme';

import type { BlockFieldProps } from './blockFields';
import { ChoiceFields } from './ChoiceFields';
import { ClipEditor } from './ClipEditor';
import { removeQuestionSound, setQuestionSound, setQuestionType } from './questionEdits';
import { SoundPickerRow } from './SoundPickerRow';
import { SourceChooser } from './SourceChooser';

const TYPE_OPTIONS: Option<QuestionType>[] = [
  { value: 'single_choice', label: 'Single' },
  { value: 'multiple_choice', label: 'Multiple' },
  { value: 'identify_sound', label: 'Identify' },
];
const TYPE_HINTS: Record<QuestionType, string> = {
  single_choice: 'Students choose one answer.',
  multiple_choice: 'Students must choose every correct answer, and no other.',
  identify_sound: 'Students hear a sound and name it.',
};

export function QuestionFields(props: BlockFieldProps): ReactElement | null {
  const { soundsById } = useSoundCatalog();
  const { question } = props.block;
  if (!question) return null;

  const { clip } = question;
  const isIdentify = question.type === 'identify_sound';
  const setQuestion = (changed: Question): void => props.onChange({ question: changed });
  const selectSound = (sound: Sound): void => {
    const similarSounds = sound.confusedWith.flatMap((id) => soundsById[id] ?? []);
    setQuestion(setQuestionSound(question, sound, similarSounds));
  };

  const soundSection = (
    <>
      <SectionLabel>{isIdentify ? 'Sound to identify' : 'Sound (optional)'}</SectionLabel>
      {clip ? (
        <ClipEditor
          clip={clip}
          onChange={(changes) => setQuestion({ ...question, clip: { ...clip, ...changes } })}
          onRemove={() => setQuestion(removeQuestionSound(question, soundsById[clip.soundId]))}
        />
      ) : (
        <SourceChooser {...props}>
          <SoundPickerRow
            title="Choose from the Library"
            detail={isIdentify ? 'Its look-alikes become the choices' : 'Its name stays hidden'}
            onSelect={selectSound}
          />
        </SourceChooser>
      )}
    </>
  );

  return (
    <>
      <SegmentedControl
        label="Question type"
        options={TYPE_OPTIONS}
        value={question.type}
        onChange={(type) => setQuestion(setQuestionType(question, type))}
      />
      <Text variant="caption" tone="secondary" style={styles.typeHint}>
        {TYPE_HINTS[question.type]}
      </Text>
      <TextField
        label="Question"
        style={styles.prompt}
        multiline
        value={question.prompt}
        maxLength={LESSON_LIMITS.prompt}
        onChangeText={(prompt) => setQuestion({ ...question, prompt })}
      />
      {isIdentify && soundSection}
      <ChoiceFields question={question} onChange={setQuestion} />
      <TextField
        label="Explanation (optional)"
        hint="Shown after a student answers, except in an assessment."
        multiline
        value={question.explanation}
        maxLength={LESSON_LIMITS.explanation}
        onChangeText={(explanation) => setQuestion({ ...question, explanation })}
      />
      {!isIdentify && soundSection}
    </>
  );
}

const styles = StyleSheet.create({
  typeHint: { marginTop: -spacing.sm },
  prompt: { minHeight: 68 },
});
