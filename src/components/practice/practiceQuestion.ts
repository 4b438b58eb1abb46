import { getClipLocation } from '@/src/components/shared/audio';
import type { PracticeItem, Question } from '@/src/data/api';
import type { SoundCatalog } from '@/src/hooks/useSoundCatalog';

type Catalog = Pick<SoundCatalog, 'soundsById' | 'sitesById'>;

export function buildQuestion(item: PracticeItem, { soundsById }: Catalog): Question {
  const sound = soundsById[item.soundId];
  return {
    type: 'identify_sound',
    prompt: 'What do you hear?',
    clip: item.clip,
    choices: item.choiceSoundIds.map((soundId) => soundsById[soundId]?.title ?? 'Another sound'),
    choiceSoundIds: item.choiceSoundIds,
    correctIndexes: [item.choiceSoundIds.indexOf(item.soundId)],
    explanation: sound ? `**${sound.title}.** ${sound.listenFor}` : '',
  };
}

/** Says where the stethoscope is, except for a bruit, whose site would give its name away. */
export function describePatient(
  { clip }: PracticeItem,
  { soundsById, sitesById }: Catalog,
): string {
  const sound = soundsById[clip.soundId];
  const patient = sound?.recording ? 'Real patient' : 'New patient';
  const location = sound && sound.category !== 'bruit' && getClipLocation(sound, sitesById, clip);
  return location ? `${patient} · ${location}` : patient;
}
