import uniq from 'lodash/uniq';

import { getPatientClip } from '@/src/components/shared/manikin/case/casePatient';
import { SYSTEM_CHESTPIECES } from '@/src/components/shared/manikin/examination/position';
import { listSystemSites } from '@/src/components/shared/manikin/siteGroups';
import { listClipUrls } from '@/src/components/shared/sounds/listClipUrls';
import type { Block, Category, ClipReference, Lesson, MediaReference, Video } from '@/src/data/api';
import { type CasePatient, findCasePatient, listSteps, type Step } from '@/src/data/lessons/steps';
import type { SoundCatalog } from '@/src/hooks/useSoundCatalog';
import { CATEGORIES } from '@/src/theme';

export type MediaCatalog = Pick<SoundCatalog, 'soundsById' | 'sites'> & { videos: Video[] };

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

function listFindingCategories(
  { findings }: CasePatient,
  { soundsById }: MediaCatalog,
): Category[] {
  return uniq(findings.flatMap(({ soundId }) => soundsById[soundId]?.category ?? []));
}

function listExaminationUrls(
  patient: CasePatient,
  categories: Category[],
  { sites }: MediaCatalog,
): string[] {
  return categories.flatMap((category) =>
    SYSTEM_CHESTPIECES[category].flatMap((chestpiece) =>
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
  if (stage === 'examination')
    return listExaminationUrls(patient, listFindingCategories(patient, catalog), catalog);
  if (stage === 'debrief')
    return listVideoUrls([patient.videoId, patient.echoVideoId], catalog.videos);
  return [];
}

/**
 * Returns the files to cache when `lesson` opens, those from `firstStepIndex` onward first. Of a
 * case's patient, these are only the body systems that have a finding.
 */
export function listLessonUrls(
  lesson: Lesson,
  catalog: MediaCatalog,
  firstStepIndex = 0,
): string[] {
  const steps = listSteps(lesson);
  const orderedSteps = [...steps.slice(firstStepIndex), ...steps.slice(0, firstStepIndex)];
  return uniq(orderedSteps.flatMap((step) => listStepUrls(step, catalog)));
}

/** Adds a patient's other body systems, because missing ones would reveal where the findings are. */
export function listLessonDownloadUrls(lesson: Lesson, catalog: MediaCatalog): string[] {
  const patient = findCasePatient(lesson);
  const examinationUrls = patient ? listExaminationUrls(patient, CATEGORIES, catalog) : [];
  return uniq([...listLessonUrls(lesson, catalog), ...examinationUrls]);
}
