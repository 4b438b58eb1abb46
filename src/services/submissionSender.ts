import { api } from '@/src/data/api';
import { toRequestError } from '@/src/data/requestError';
import type { AppThunk, RestoredStore } from '@/src/data/store';
import type { MutationName, Submission } from '@/src/data/submissions/submission';
import { selectNextSubmission } from '@/src/data/submissions/submissionSelectors';
import { submissionFailed, submissionRemoved } from '@/src/data/submissions/submissionsSlice';

/** The shape that all mutations share. `enqueueSubmission` has checked the type of `args`. */
type Mutation = {
  initiate(args: unknown, options: { track: boolean }): AppThunk<{ unwrap(): Promise<unknown> }>;
};

function sendSubmission({ id, endpoint, args }: Submission): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const mutation: Mutation = api.endpoints[endpoint as MutationName];
      await dispatch(mutation.initiate(args, { track: false })).unwrap();
      dispatch(submissionRemoved(id));
    } catch (cause) {
      const error = toRequestError(cause);
      dispatch(submissionFailed({ id, error, failedAt: Date.now(), jitter: Math.random() }));
    }
  };
}

/** Sends the signed-in account's due submissions, one at a time. Returns a function that stops. */
export function startSubmissionSender({ store, persistor }: RestoredStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSending = false;
  let isStopped = false;

  async function sendNextSubmission(): Promise<void> {
    if (isSending || isStopped) return;
    clearTimeout(timer);
    const submission = selectNextSubmission(store.getState());
    if (!submission) return;

    const delayMs = (submission.sendAt ?? 0) - Date.now();
    if (delayMs > 0) {
      timer = setTimeout(sendNextSubmission, delayMs);
      return;
    }

    isSending = true;
    await persistor.flush();
    // During the write, the account may have changed or the submission may have been replaced.
    if (selectNextSubmission(store.getState())?.id === submission.id) {
      await store.dispatch(sendSubmission(submission));
    }
    isSending = false;
    void sendNextSubmission();
  }

  const unsubscribe = store.subscribe(sendNextSubmission);
  void sendNextSubmission();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
