//! Lets requests that arrive close together share their SQL statements. For an exam's small
//! queries, the round trip to PostgreSQL and the commit cost more than the rows.

use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow};
use sqlx::PgPool;
use tokio::sync::{mpsc, oneshot};
use tokio::time::{Instant, timeout_at};

use crate::error::{ApiError, ApiResult};

/// A batch runs once it is full, or this long after the previous one. So an idle server adds no wait.
const BATCH_INTERVAL: Duration = Duration::from_millis(25);
const BATCH_SIZE: usize = 8;

/// One request's input to statements that take many.
pub trait BatchInput: Sized + Send + 'static {
    type Output: Send;

    /// Returns one output for each of `inputs`, in that order.
    fn run_batch(
        pool: &PgPool,
        inputs: &[Self],
    ) -> impl Future<Output = anyhow::Result<Vec<Self::Output>>> + Send;
}

type Reply<T> = oneshot::Sender<Result<<T as BatchInput>::Output, Arc<anyhow::Error>>>;

pub struct Batcher<T: BatchInput> {
    sender: mpsc::UnboundedSender<(T, Reply<T>)>,
}

impl<T: BatchInput> Batcher<T> {
    /// Spawns the task that forms the batches. It ends when the batcher is dropped.
    pub fn spawn(pool: PgPool) -> Self {
        let (sender, receiver) = mpsc::unbounded_channel();
        tokio::spawn(run_batch_loop(pool, receiver));
        Self { sender }
    }

    /// Returns after the batch has committed. A failed batch answers 503 rather than 500, because
    /// the cause can be another request's input, and then a retry succeeds.
    pub async fn run_input(&self, input: T) -> ApiResult<T::Output> {
        let (reply, result) = oneshot::channel();
        // If this fails, `reply` is dropped and the next line reports it.
        self.sender.send((input, reply)).ok();
        let output = result.await.context("the batcher has stopped")?;
        output.map_err(|error| ApiError::Unavailable(anyhow!("{error:#}")))
    }
}

async fn run_batch_loop<T: BatchInput>(
    pool: PgPool,
    mut receiver: mpsc::UnboundedReceiver<(T, Reply<T>)>,
) {
    let mut deadline = Instant::now();
    while let Some(first) = receiver.recv().await {
        let mut batch = vec![first];
        while batch.len() < BATCH_SIZE
            && let Ok(Some(next)) = timeout_at(deadline, receiver.recv()).await
        {
            batch.push(next);
        }
        deadline = Instant::now() + BATCH_INTERVAL;
        tokio::spawn(run_batch_and_reply(pool.clone(), batch));
    }
}

/// A failed `send` only means that the client has disconnected.
async fn run_batch_and_reply<T: BatchInput>(pool: PgPool, batch: Vec<(T, Reply<T>)>) {
    let (inputs, replies): (Vec<_>, Vec<_>) = batch.into_iter().unzip();
    match T::run_batch(&pool, &inputs).await.map_err(Arc::new) {
        Ok(outputs) => {
            for (reply, output) in replies.into_iter().zip(outputs) {
                reply.send(Ok(output)).ok();
            }
        }
        Err(error) => {
            for reply in replies {
                reply.send(Err(error.clone())).ok();
            }
        }
    }
}
