import type { Role } from './routeData';

/** In each string, `{name}` stands for that entry of `RouteData.values`. */
export type RouteCase = {
  /** Who opens the route. Null is signed out. */
  role: Role | null;
  url: string;
  /** Visible once the screen has its data. */
  text: string;
  /** Visible when the IDs in `url` match nothing. */
  unknownIdText?: string;
};

/** One case for each route file, keyed by its path under `app/`. */
export const ROUTE_CASES: Record<string, RouteCase> = {
  '+not-found': { role: 'student', url: '/no-such-page', text: 'This page doesn’t exist' },
  invitation: {
    role: null,
    url: '/invitation?token={invitationToken}',
    text: 'Create an account',
    unknownIdText: 'This link no longer works',
  },
  'reset-password': {
    role: null,
    url: '/reset-password?email=ana@example.edu',
    text: 'Save and sign in',
  },
  'verify-email': { role: null, url: '/verify-email', text: 'Confirm my email' },
  '(auth)/federated-login': {
    role: null,
    url: '/federated-login?error=canceled',
    text: 'The sign-in was canceled',
  },
  '(auth)/forgot-password': { role: null, url: '/forgot-password', text: 'Send reset email' },
  '(auth)/sign-in': { role: null, url: '/sign-in', text: 'Continue with Demo School' },
  '(auth)/sign-up': { role: null, url: '/sign-up', text: 'Create account' },
  '(tabs)/index': { role: 'student', url: '/', text: 'Normal heart sounds' },
  '(tabs)/manikin': {
    role: 'student',
    url: '/manikin?soundId={soundId}',
    text: 'Loudest here',
    unknownIdText: 'Normal heart sounds',
  },
  '(tabs)/learn': { role: 'student', url: '/learn', text: 'Using the stethoscope' },
  '(tabs)/progress': { role: 'student', url: '/progress', text: '{attemptTitle}' },
  // Matches any row's student count: other tests' classes can move `className` off the first page.
  '(tabs)/classes': { role: 'educator', url: '/classes', text: 'student' },
  '(screens)/account/index': { role: 'student', url: '/account', text: '{institutionName}' },
  '(screens)/account/about': { role: 'student', url: '/account/about', text: 'Artwork and type' },
  '(screens)/account/delete': {
    role: 'student',
    url: '/account/delete',
    text: 'Delete my account and data',
  },
  '(screens)/account/downloads': { role: 'student', url: '/account/downloads', text: 'Downloads' },
  '(screens)/account/name': { role: 'student', url: '/account/name', text: 'Save' },
  '(screens)/account/password': {
    role: 'student',
    url: '/account/password',
    text: 'Save password',
  },
  '(screens)/attempts/index': { role: 'student', url: '/attempts', text: '{attemptTitle}' },
  '(screens)/attempts/[id]': {
    role: 'student',
    url: '/attempts/{attemptId}',
    text: '{attemptTitle}',
    unknownIdText: 'Result not found',
  },
  '(screens)/classes/[classId]/index': {
    role: 'educator',
    url: '/classes/{classId}',
    text: '{firstStudentName}',
    unknownIdText: 'This isn’t available',
  },
  '(screens)/classes/[classId]/progress': {
    role: 'educator',
    url: '/classes/{classId}/progress',
    text: '{firstStudentName}',
    unknownIdText: 'This isn’t available',
  },
  '(screens)/classes/[classId]/students/[userId]': {
    role: 'educator',
    url: '/classes/{classId}/students/{studentId}',
    text: '{attemptTitle}',
    unknownIdText: 'This isn’t available',
  },
  '(screens)/classes/[classId]/attempts/[attemptId]': {
    role: 'educator',
    url: '/classes/{classId}/attempts/{attemptId}',
    text: '{attemptTitle}',
    unknownIdText: 'This isn’t available',
  },
  '(screens)/join': {
    role: 'visitor',
    url: '/join?code={joinCode}',
    text: '{className}',
    unknownIdText: 'Class not found',
  },
  '(screens)/license-code': { role: 'visitor', url: '/license-code', text: 'Unlock Bellside' },
  '(screens)/license/index': { role: 'admin', url: '/license', text: 'seats used' },
  '(screens)/license/invite': { role: 'admin', url: '/license/invite', text: 'Send invitation' },
  '(screens)/license/learners': { role: 'admin', url: '/license/learners', text: '@example.edu' },
  '(screens)/my-lessons': { role: 'educator', url: '/my-lessons', text: '{draftTitle}' },
  '(screens)/simulator': { role: 'educator', url: '/simulator', text: 'Save current settings' },
  '(screens)/sounds/[soundId]/index': {
    role: 'student',
    url: '/sounds/{soundId}',
    text: 'Show on manikin',
    unknownIdText: 'Sound not found',
  },
  '(screens)/sounds/[soundId]/compare': {
    role: 'student',
    url: '/sounds/{soundId}/compare',
    text: 'Aortic stenosis',
    unknownIdText: 'Sound not found',
  },
  '(screens)/videos/[id]': {
    role: 'student',
    url: '/videos/{videoId}',
    text: 'What you see',
    unknownIdText: 'not found',
  },
  '(modals)/assignments/new': {
    role: 'educator',
    url: '/assignments/new?classId={classId}',
    text: '{className}',
    unknownIdText: 'Choose what to assign',
  },
  '(modals)/assignments/[assignmentId]': {
    role: 'educator',
    url: '/assignments/{assignmentId}?classId={classId}',
    text: 'Archive assignment',
    unknownIdText: 'This isn’t available',
  },
  '(modals)/classes/[classId]/import': {
    role: 'educator',
    url: '/classes/{classId}/import',
    text: 'Choose a file',
    unknownIdText: 'This isn’t available',
  },
  '(modals)/classes/[classId]/qr-code': {
    role: 'educator',
    url: '/classes/{classId}/qr-code',
    text: 'joined',
    unknownIdText: 'This isn’t available',
  },
  '(modals)/lesson-builder/[id]/index': {
    role: 'educator',
    url: '/lesson-builder/{draftId}',
    text: 'What do you hear in patient 1?',
    unknownIdText: 'This isn’t available',
  },
  '(modals)/lesson-builder/[id]/preview': {
    role: 'educator',
    url: '/lesson-builder/{draftId}/preview',
    text: 'What do you hear in patient 1?',
    unknownIdText: 'This isn’t available',
  },
  '(modals)/lesson-builder/[id]/blocks/[blockId]': {
    role: 'educator',
    url: '/lesson-builder/{draftId}/blocks/{blockId}',
    text: 'Remove block',
    unknownIdText: 'This isn’t available',
  },
  '(modals)/lessons/[id]': {
    role: 'student',
    url: '/lessons/{lessonId}',
    text: 'Check',
    unknownIdText: 'This isn’t available',
  },
  '(modals)/paywall': { role: 'visitor', url: '/paywall', text: 'Subscribe for' },
  '(modals)/placement': {
    role: 'student',
    url: '/placement?soundId={soundId}',
    text: 'Where is this heard best?',
    unknownIdText: 'Where is this heard best?',
  },
  '(modals)/practice/index': { role: 'student', url: '/practice', text: 'Learn this sound' },
  '(modals)/practice/drill': {
    role: 'student',
    url: '/practice/drill?soundId={soundId}&otherSoundId=mitral-regurgitation',
    text: 'Check',
    unknownIdText: "We couldn't find that.",
  },
};
