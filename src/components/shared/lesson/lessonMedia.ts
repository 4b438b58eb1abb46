import uniq from 'lodash/uniq';

import { getPatientClip } from '@/src/components/shared/manikin/case/casePatient';
import { listSystemSites } from '@/src/components/shared/manikin/siteGroups';
import { listClipUrls } from '@/src/components/shared/sounds/listClipUrls';
import type {
  Block,
  Category,
  Chestpiece,
  ClipReference,
  Lesson,
  MediaReference,
  Video,
} from '@/src/data/api';
import { type CasePatient, listSteps, type Step } from '@/src/data/lessons/steps';
import type { SoundCatalog } from '@/src/hooks/useSoundCatalog';

export type MediaCatalog = Pick<SoundCatalog, 'soundsById' | 'sites'> & { videos: Video[] };

const EXAMINATION_CHESTPIECES: Record<Category, Chestpiece[]> = {
  cardiac: ['diaphragm', 'bell'],
  pulmonary: ['diaphragm'],
  bowel: ['diaphragm'],
  bruit: ['diaphragm', 'bell'],
};

/** An uploaded video streams and a PDF opens in the browser, so neither is cached. */
export function listUploadUrls(media: Pick<MediaReference, 'url' | 'mime'> | undefined): string[] {
  return media && /^(audio|image)\//.test(media.mime) ? [media.url] : [];
}

function listVideoUrls(videoIds: (string | null | undefined)[], videos: Video[]): string[] {
  return videos.filter(({ id }) => videoIds.includes(id)).map(({ url }) => url);
}

function listBlockUrls({ clips, question, media, refId }: Block, catalog: MediaCatalog): string[] {
  const wrongChoices = (question?.choiceSoundIds ?? [])
    .filter((soundId) => soundId !== question?.clip?.soundId)
    .map((soundId) => ({ soundId }));
  const references: ClipReference[] = [
    ...clips,
    ...(question?.clip ? [question.clip] : []),
    ...wrongChoices,
  ];
  return [
    ...listUploadUrls(media),
    ...listClipUrls(references, catalog.soundsById),
    ...listVideoUrls([refId], catalog.videos),
  ];
}

/** Every site of the body systems that have a finding. The whole body would be several times larger. */
function listExaminationUrls(patient: CasePatient, { soundsById, sites }: MediaCatalog): string[] {
  const categories = uniq(
    patient.findings.flatMap(({ soundId }) => soundsById[soundId]?.category ?? []),
  );
  return categories.flatMap((category) =>
    EXAMINATION_CHESTPIECES[category].flatMap((chestpiece) =>
      listSystemSites(sites, patient.sex, category).flatMap(({ id: siteId }) => {
        const { audioUrl, waveformUrl } = getPatientClip(patient, { siteId, category, chestpiece });
        return [audioUrl, waveformUrl];
      }),
    ),
  );
}

function listStepUrls(step: Step, catalog: MediaCatalog): string[] {
  if ('block' in step) return listBlockUrls(step.block, catalog);
  const { stage, patient } = step;
  if (stage === 'examination') return listExaminationUrls(patient, catalog);
  if (stage === 'debrief')
    return listVideoUrls([patient.videoId, patient.echoVideoId], catalog.videos);
  return [];
}

/** Returns the files that `lesson` needs offline, those from `firstStepIndex` onward first. */
export function listLessonUrls(
  lesson: Lesson,
  catalog: MediaCatalog,
  firstStepIndex = 0,
): string[] {
  const steps = listSteps(lesson);
  const orderedSteps = [...steps.slice(firstStepIndex), ...steps.slice(0, firstStepIndex)];
  return uniq(orderedSteps.flatMap((step) => listStepUrls(step, catalog)));
}
