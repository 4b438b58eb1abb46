import { nanoid } from '@reduxjs/toolkit';

import { deleteMediaFile, downloadMediaFile, getMediaFileUri } from '@/src/storage/mediaFiles';

import { API_URL } from '../apiUrl';
import { selectToken } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { listEvictedUrls } from './eviction';
import { mediaCached, mediaRemoved, mediaUsed, selectCachedFiles } from './mediaCacheSlice';

/** Each change of `usedAt` stores the whole index, so a use within this interval is not recorded. */
const USE_RESOLUTION_MS = 60 * 60_000;

const pendingDownloads = new Map<string, Promise<string>>();

/** iOS players detect a file's format from its extension. */
function createFileName(url: string): string {
  const extension = url.split('?')[0].match(/\.\w+$/)?.[0] ?? '';
  return `${nanoid()}${extension}`;
}

function downloadMedia(url: string): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    const fileName = createFileName(url);
    const sizeBytes = await downloadMediaFile(fileName, `${API_URL}${url}`, {
      Authorization: `Bearer ${token}`,
    });
    const uri = await getMediaFileUri(fileName);
    if (uri === undefined || selectToken(getState()) !== token) {
      await deleteMediaFile(fileName);
      throw new Error(`The session ended during the download of ${url}.`);
    }
    dispatch(mediaCached({ [url]: { fileName, sizeBytes, isPinned: false, usedAt: Date.now() } }));
    await dispatch(removeCachedMedia(listEvictedUrls(selectCachedFiles(getState()), url)));
    return uri;
  };
}

/**
 * Resolves to the local URI of `url`, which is relative to the API's base URL. Downloads the file
 * unless it is cached; concurrent calls share one download.
 */
export function cacheMedia(url: string): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const cachedFile = selectCachedFiles(getState())[url];
    if (cachedFile) {
      const usedAt = Date.now();
      if (usedAt - cachedFile.usedAt > USE_RESOLUTION_MS) dispatch(mediaUsed({ url, usedAt }));
      const uri = await getMediaFileUri(cachedFile.fileName);
      if (uri) return uri;
      dispatch(mediaRemoved([url]));
    }
    const download =
      pendingDownloads.get(url) ??
      dispatch(downloadMedia(url)).finally(() => pendingDownloads.delete(url));
    pendingDownloads.set(url, download);
    return download;
  };
}

/** Deletes the files of `urls`, or every cached file if `urls` is omitted. */
export function removeCachedMedia(urls?: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const files = selectCachedFiles(getState());
    const removedUrls = urls ?? Object.keys(files);
    if (removedUrls.length === 0) return;
    dispatch(mediaRemoved(removedUrls));
    await Promise.all(
      removedUrls.flatMap((url) => files[url]?.fileName ?? []).map(deleteMediaFile),
    );
  };
}
