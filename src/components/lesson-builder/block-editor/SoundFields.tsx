import { Fragment, type ReactElement } from 'react';

import { RowGroup, SectionLabel, TextField } from '@/src/components/ui';
import type { LabeledClip, Sound } from '@/src/data/api';
import { LESSON_LIMITS } from '@/src/data/authoring/lessonContent';

import type { BlockFieldProps } from './blockFields';
import { ClipEditor } from './ClipEditor';
import { SoundPickerRow } from './SoundPickerRow';
import { SourceChooser } from './SourceChooser';

export function SoundFields(props: BlockFieldProps): ReactElement {
  const { block, onChange } = props;
  const { clips } = block;

  function addClip(sound: Sound): void {
    onChange({ clips: [...clips, { soundId: sound.id }] });
  }

  function patchClip(clip: LabeledClip, changes: Partial<LabeledClip>): void {
    onChange({ clips: clips.map((other) => (other === clip ? { ...clip, ...changes } : other)) });
  }

  if (clips.length === 0) {
    return (
      <SourceChooser {...props}>
        <SoundPickerRow title="Choose from the Library" onSelect={addClip} />
      </SourceChooser>
    );
  }
  return (
    <>
      {clips.map((clip, index) => (
        <Fragment key={index}>
          {index > 0 && <SectionLabel>Compared with</SectionLabel>}
          <ClipEditor
            clip={clip}
            onChange={(changes) => patchClip(clip, changes)}
            onRemove={() => onChange({ clips: clips.filter((other) => other !== clip) })}
          />
          <TextField
            label="Label (optional)"
            hint="Shown instead of the sound’s name."
            value={clip.label ?? ''}
            maxLength={LESSON_LIMITS.clipLabel}
            onChangeText={(label) => patchClip(clip, { label: label || undefined })}
          />
        </Fragment>
      ))}
      {clips.length < LESSON_LIMITS.clipCount && (
        <RowGroup>
          <SoundPickerRow icon="plus" title="Add a sound to compare" onSelect={addClip} />
        </RowGroup>
      )}
    </>
  );
}
