import type { GetSoundAudioApiArg, Sound } from '../api';

/** Something to play. URLs are relative to the API's base URL. */
export type Clip = {
  audioUrl: string;
  waveformUrl?: string;
  /** Playing 80% of the clip marks this sound as heard. */
  soundId?: string;
};

export type ClipParameters = Pick<
  GetSoundAudioApiArg,
  'siteId' | 'chestpiece' | 'maneuver' | 'heartRate' | 'respRate' | 'seed'
>;
export type SoundClip = Required<Clip>;

/** Returns each parameter's value in `parameters`, or else the sound's default. */
export function resolveClipParameters(
  { siteIds, simulation }: Sound,
  parameters: ClipParameters = {},
): ClipParameters {
  return {
    siteId: parameters.siteId ?? siteIds[0],
    chestpiece: parameters.chestpiece ?? simulation?.chestpiece,
    maneuver: parameters.maneuver,
    heartRate: parameters.heartRate ?? simulation?.heartRate.default,
    respRate: parameters.respRate ?? simulation?.respRate.default,
    seed: parameters.seed ?? 0,
  };
}

/** Default values are left out of the URLs, so that equal clips share one cached file. */
export function getClip(sound: Sound, parameters: ClipParameters = {}): SoundClip {
  if (sound.recording) {
    const { audioUrl, waveformUrl } =
      sound.recording.clips.find((clip) => clip.siteId === parameters.siteId) ?? sound;
    return { soundId: sound.id, audioUrl, waveformUrl };
  }
  const defaults: Record<string, unknown> = resolveClipParameters(sound);
  const query = Object.entries(resolveClipParameters(sound, parameters))
    .filter(([name, value]) => value !== defaults[name])
    .map(([name, value]) => `&${name}=${value}`)
    .join('');
  return {
    soundId: sound.id,
    audioUrl: sound.audioUrl + query,
    waveformUrl: sound.waveformUrl + query,
  };
}

/** Returns the URLs that a download of `sound` stores: the default clip, or every recorded site. */
export function listDownloadUrls(sound: Sound): string[] {
  return (sound.recording?.clips ?? [sound]).flatMap((clip) => [clip.audioUrl, clip.waveformUrl]);
}
