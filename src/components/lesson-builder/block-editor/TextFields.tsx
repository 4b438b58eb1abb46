import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/src/components/ui';
import { LESSON_LIMITS } from '@/src/data/authoring/lessonContent';

import type { BlockFieldProps } from './blockFields';

export function TextFields({ block, onChange }: BlockFieldProps): ReactElement {
  const isTextBlock = block.kind === 'text';
  return (
    <>
      <TextField
        label="Heading (optional)"
        value={block.heading}
        maxLength={LESSON_LIMITS.heading}
        onChangeText={(heading) => onChange({ heading })}
      />
      <TextField
        label={isTextBlock ? 'Text' : 'Text (optional)'}
        hint="Start a line with a hyphen for a bullet. Put **two stars** around bold words."
        multiline
        value={block.body}
        maxLength={LESSON_LIMITS.body}
        onChangeText={(body) => onChange({ body })}
        style={isTextBlock && styles.tall}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 220 },
});
