//! The queues. Each has its own worker, so that a backlog in one delays no job in another.

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub(super) struct Queue {
    /// Stored in `apalis.jobs`: renaming a queue strands its jobs.
    pub name: &'static str,
    /// A worker sends no heartbeat until it has started every job of its batch. If that takes too
    /// long, another instance takes the batch over and runs it too, so slow jobs need a size of 1.
    pub batch_size: usize,
}

pub(super) const DEFAULT_QUEUE: Queue = Queue {
    name: "bellside",
    batch_size: 200,
};
pub(super) const MAIL_QUEUE: Queue = Queue {
    name: "bellside-mail",
    batch_size: 1,
};
pub(super) const BULK_MAIL_QUEUE: Queue = Queue {
    name: "bellside-bulk-mail",
    batch_size: 1,
};

pub(super) const QUEUES: [Queue; 3] = [DEFAULT_QUEUE, MAIL_QUEUE, BULK_MAIL_QUEUE];
