import { combineReducers } from '@reduxjs/toolkit';

import { api } from './api';
import { attemptsReducer } from './attempts/attemptsSlice';
import { suspendedAttemptsReducer } from './attempts/suspendedAttemptsSlice';
import { lessonEditsReducer } from './authoring/lessonEditsSlice';
import { uploadsReducer } from './authoring/uploadsSlice';
import { connectivityReducer } from './connectivitySlice';
import { learnFilterReducer } from './lessons/learnFilterSlice';
import { lessonCatalogReducer } from './lessons/lessonCatalogSlice';
import { lessonContentReducer } from './lessons/lessonContentSlice';
import { manikinReducer } from './manikinSlice';
import { mediaCacheReducer } from './media/mediaCacheSlice';
import { entitlementReducer } from './entitlementSlice';
import { practiceReducer } from './practice/practiceSlice';
import { progressReducer } from './progressSlice';
import { serverClockReducer } from './serverClockSlice';
import { pendingLinkReducer } from './session/pendingLinkSlice';
import { sessionReducer } from './session/sessionSlice';
import { simulatorReducer } from './simulator/simulatorSlice';
import { listeningReducer } from './sounds/listeningSlice';
import { soundCatalogReducer } from './sounds/soundCatalogSlice';
import { submissionsReducer } from './submissions/submissionsSlice';
import { videoLibraryReducer } from './videos/videoLibrarySlice';

/** Each key equals its slice's `name`, which the slice's selectors rely on. */
export const rootReducer = combineReducers({
  api: api.reducer,
  attempts: attemptsReducer,
  connectivity: connectivityReducer,
  learnFilter: learnFilterReducer,
  lessonCatalog: lessonCatalogReducer,
  lessonContent: lessonContentReducer,
  lessonEdits: lessonEditsReducer,
  listening: listeningReducer,
  manikin: manikinReducer,
  mediaCache: mediaCacheReducer,
  entitlement: entitlementReducer,
  pendingLink: pendingLinkReducer,
  practice: practiceReducer,
  progress: progressReducer,
  serverClock: serverClockReducer,
  session: sessionReducer,
  simulator: simulatorReducer,
  soundCatalog: soundCatalogReducer,
  submissions: submissionsReducer,
  suspendedAttempts: suspendedAttemptsReducer,
  uploads: uploadsReducer,
  videoLibrary: videoLibraryReducer,
});
