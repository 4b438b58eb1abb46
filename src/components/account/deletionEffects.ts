import type { Role } from '@/src/data/api';
import type { IconName } from '@/src/theme';

type DeletionEffect = { icon: IconName; title: string; detail: string };

type DeletionEffects = { erased: DeletionEffect[]; kept: DeletionEffect[] };

const ACCOUNT: DeletionEffect = {
  icon: 'account-outline',
  title: 'Your account',
  detail: 'Your name, email and password. You’re signed out on every device.',
};
const RESULTS: DeletionEffect = {
  icon: 'chart-box-outline',
  title: 'Your results and progress',
  detail: 'Every attempt and score, including those that your educators see.',
};
const MEMBERSHIPS: DeletionEffect = {
  icon: 'school-outline',
  title: 'Your classes and seat',
  detail: 'You leave your classes, and your license seat is freed.',
};
const UPLOADS: DeletionEffect = {
  icon: 'file-upload-outline',
  title: 'Your uploads, drafts and scenarios',
  detail: 'A published lesson that used one of your files says that it was removed.',
};
/** A removed educator is a learner who still owns uploads. */
const FORMER_UPLOADS: DeletionEffect = {
  ...UPLOADS,
  title: 'Your uploads and drafts, if you ever taught',
};
const TEACHING: DeletionEffect = {
  icon: 'human-male-board',
  title: 'Classes you teach and published lessons',
  detail:
    'They pass to your institution, whose admin can hand them to another educator. Your students keep their results.',
};
const LICENSE: DeletionEffect = {
  icon: 'shield-account-outline',
  title: 'Your institution’s license',
  detail: 'If you’re its only admin, ask your Bellside contact to invite a new one.',
};
const SUBSCRIPTION: DeletionEffect = {
  icon: 'credit-card-outline',
  title: 'Your store subscription',
  detail: 'It keeps renewing until you cancel it in your store account.',
};

export function listDeletionEffects(role: Role, hasSubscription: boolean): DeletionEffects {
  const isStaff = role !== 'learner';
  return {
    erased: [ACCOUNT, RESULTS, MEMBERSHIPS, isStaff ? UPLOADS : FORMER_UPLOADS],
    kept: [
      ...(isStaff ? [TEACHING] : []),
      ...(role === 'admin' ? [LICENSE] : []),
      ...(hasSubscription ? [SUBSCRIPTION] : []),
    ],
  };
}
