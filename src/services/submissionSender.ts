import { api } from '@/src/data/api';
import { toRequestError } from '@/src/data/requestError';
import type { AppStore, AppThunk, RestoredStore } from '@/src/data/store';
import type { MutationName, Submission } from '@/src/data/submissions/submission';
import { selectNextSubmission } from '@/src/data/submissions/submissionSelectors';
import { submissionFailed, submissionRemoved } from '@/src/data/submissions/submissionsSlice';

/** The shape that all mutations share. `enqueueSubmission` has checked the type of `args`. */
type Mutation = {
  initiate(
    args: unknown,
    options: { track: boolean },
  ): AppThunk<{ unwrap(): Promise<unknown>; abort(): void }>;
};

/** Aborts if the submission leaves the queue, so that its replacement does not wait for a timeout. */
async function sendRequest(store: AppStore, { id, endpoint, args }: Submission): Promise<void> {
  const mutation: Mutation = api.endpoints[endpoint as MutationName];
  const request = store.dispatch(mutation.initiate(args, { track: false }));
  const unsubscribe = store.subscribe(() => {
    if (!store.getState().submissions.items.some((item) => item.id === id)) request.abort();
  });
  await request.unwrap().finally(unsubscribe);
}

async function sendSubmission(store: AppStore, submission: Submission): Promise<void> {
  const { id } = submission;
  try {
    await sendRequest(store, submission);
    store.dispatch(submissionRemoved(id));
  } catch (cause) {
    const error = toRequestError(cause);
    store.dispatch(submissionFailed({ id, error, failedAt: Date.now(), jitter: Math.random() }));
  }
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
      await sendSubmission(store, submission);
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
