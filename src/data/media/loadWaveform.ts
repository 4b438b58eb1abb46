import { readMediaText } from '@/src/storage/mediaFiles';

import type { Waveform } from '../api';
import type { AppThunk } from '../store';
import { cacheMedia } from './mediaCache';

export function loadWaveform(url: string): AppThunk<Promise<Waveform>> {
  return async (dispatch) => JSON.parse(await readMediaText(await dispatch(cacheMedia(url))));
}
