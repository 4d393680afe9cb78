//! Answers concurrent reads of one kind with one query.

use std::{collections::HashMap, hash::Hash, time::Duration};

use futures_util::{StreamExt, stream};
use tokio::sync::{mpsc, oneshot};

use crate::http::{ApiError, ApiResult, errors::SERVICE_UNAVAILABLE};

const MAX_BATCH_SIZE: usize = 100;
const MAX_CONCURRENT_BATCHES: usize = 2;
/// Keeps a dead connection from blocking later batches.
const BATCH_TIMEOUT: Duration = Duration::from_secs(12);

struct Request<Key, Value> {
    key: Key,
    reply: oneshot::Sender<ApiResult<Option<Value>>>,
}

/// A read starts at once, unless `MAX_CONCURRENT_BATCHES` are running: it then joins the next
/// batch. Nothing is cached, so a read sees every write that committed before it was requested.
pub struct BatchLoader<Key, Value> {
    requests: mpsc::UnboundedSender<Request<Key, Value>>,
}

impl<Key, Value> BatchLoader<Key, Value>
where
    Key: Copy + Eq + Hash + Send + 'static,
    Value: Clone + Send + 'static,
{
    /// Spawns a task that ends when the loader is dropped. `load_values` may receive a key twice.
    pub fn start<Load>(load_values: impl Fn(Vec<Key>) -> Load + Send + 'static) -> Self
    where
        Load: Future<Output = sqlx::Result<HashMap<Key, Value>>> + Send + 'static,
    {
        let (requests, mut receiver) = mpsc::unbounded_channel::<Request<Key, Value>>();
        let batches = stream::poll_fn(move |context| receiver.poll_recv(context));
        tokio::spawn(batches.ready_chunks(MAX_BATCH_SIZE).for_each_concurrent(
            MAX_CONCURRENT_BATCHES,
            move |batch| {
                let values = load_values(batch.iter().map(|request| request.key).collect());
                // In its own task, a panic fails only this batch.
                let task = tokio::spawn(answer_batch(batch, values));
                async move { drop(task.await) }
            },
        ));
        Self { requests }
    }

    pub async fn load_value(&self, key: Key) -> ApiResult<Option<Value>> {
        let (reply, response) = oneshot::channel();
        self.requests
            .send(Request { key, reply })
            .map_err(ApiError::internal)?;
        response.await.map_err(ApiError::internal)?
    }
}

async fn answer_batch<Key: Eq + Hash, Value: Clone>(
    batch: Vec<Request<Key, Value>>,
    values: impl Future<Output = sqlx::Result<HashMap<Key, Value>>>,
) {
    // During an outage, this discards the requests that have timed out in the queue.
    if batch.iter().all(|request| request.reply.is_closed()) {
        return;
    }
    let result = match tokio::time::timeout(BATCH_TIMEOUT, values).await {
        Ok(result) => result.map_err(ApiError::from),
        Err(_) => Err(SERVICE_UNAVAILABLE.with_detail(format!("query exceeded {BATCH_TIMEOUT:?}"))),
    };
    for Request { key, reply } in batch {
        let value = result.as_ref().map(|values| values.get(&key).cloned());
        // Sending fails only if the caller has disconnected.
        let _ = reply.send(value.map_err(ApiError::clone));
    }
}

#[cfg(test)]
mod tests {
    use futures_util::future::join_all;

    use super::*;

    const MISSING_KEY: u32 = 0;
    const FAILING_KEY: u32 = 998;
    const PANICKING_KEY: u32 = 999;

    /// A value is its key with the size of the batch that loaded it.
    fn start_loader() -> BatchLoader<u32, (u32, usize)> {
        BatchLoader::start(|keys: Vec<u32>| async move {
            assert!(!keys.contains(&PANICKING_KEY));
            if keys.contains(&FAILING_KEY) {
                return Err(sqlx::Error::PoolTimedOut);
            }
            let found_keys = keys.iter().filter(|&&key| key != MISSING_KEY);
            Ok(found_keys.map(|&key| (key, (key, keys.len()))).collect())
        })
    }

    #[tokio::test]
    async fn concurrent_reads_get_their_own_values_from_one_batch() {
        let loader = start_loader();
        let results = join_all([1, 2, 1, MISSING_KEY].map(|key| loader.load_value(key))).await;
        let values: Vec<_> = results.into_iter().map(Result::unwrap).collect();
        assert_eq!(values, [Some((1, 4)), Some((2, 4)), Some((1, 4)), None]);
    }

    #[tokio::test]
    async fn failure_reaches_every_read_of_its_batch() {
        let loader = start_loader();
        for result in join_all([1, FAILING_KEY].map(|key| loader.load_value(key))).await {
            assert_eq!(result.unwrap_err().code.code, "service_unavailable");
        }
    }

    #[tokio::test]
    async fn read_succeeds_after_a_batch_panics() {
        let loader = start_loader();
        assert!(loader.load_value(PANICKING_KEY).await.is_err());
        assert_eq!(loader.load_value(1).await.unwrap(), Some((1, 1)));
    }
}
