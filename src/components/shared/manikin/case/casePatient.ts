import type { Patient, PatientClip } from '@/src/data/api';
import type { Clip } from '@/src/data/sounds/clip';

import type { Position } from '../examination/position';

export type ExaminedPatient = Pick<Patient, 'sex' | 'pediatric'> & PatientClip;

export function getPatientClip(
  patient: ExaminedPatient,
  { siteId, category, chestpiece }: Position,
): Clip & { waveformUrl: string } {
  const query = `&siteId=${siteId}&category=${category}&chestpiece=${chestpiece}`;
  return { audioUrl: patient.audioUrl + query, waveformUrl: patient.waveformUrl + query };
}
