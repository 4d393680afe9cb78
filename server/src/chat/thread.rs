//! The thread's row lock, and the claim that keeps two agents from answering at once.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, Postgres, Transaction};
use uuid::Uuid;

use super::{
    Participant,
    errors::{THREAD_CHANGED, THREAD_CLAIMED},
};
use crate::{
    AppState,
    http::{ApiResult, errors::NOT_FOUND},
    live::{Audience, Topic},
};

/// Counted from the agent's last reply or keystroke.
const CLAIM_LIFETIME: TimeDelta = TimeDelta::minutes(5);

pub(super) struct LockedThread {
    pub last_seq: i64,
    pub waiting_since: Option<DateTime<Utc>>,
    /// The agent whose claim has not expired.
    claimed_by: Option<Uuid>,
}

impl LockedThread {
    pub fn check_claim(&self, agent: Participant) -> ApiResult<()> {
        match self.claimed_by.filter(|&id| id != agent.user_id) {
            Some(id) => Err(THREAD_CLAIMED.with_detail(format!("agent {id} holds the claim"))),
            None => Ok(()),
        }
    }
}

/// Creates the thread on first use. An erased borrower has none.
pub(super) async fn lock_thread(
    connection: &mut PgConnection,
    borrower_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<LockedThread> {
    sqlx::query_as!(
        LockedThread,
        "INSERT INTO chat_threads AS thread (borrower_id, last_message_at)
         SELECT id, $2 FROM users WHERE id = $1 AND role = 'borrower' AND phone IS NOT NULL
         ON CONFLICT (borrower_id) DO UPDATE SET last_seq = thread.last_seq
         RETURNING last_seq, waiting_since, CASE WHEN claim_expires_at > $2 THEN claimed_by END AS claimed_by",
        borrower_id,
        now,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| NOT_FOUND.with_detail(format!("borrower {borrower_id} does not exist")))
}

pub(super) async fn store_claim(
    connection: &mut PgConnection,
    borrower_id: Uuid,
    agent_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE chat_threads SET claimed_by = $2, claim_expires_at = $3 WHERE borrower_id = $1",
        borrower_id,
        agent_id,
        agent_id.map(|_| now + CLAIM_LIFETIME),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Takes a free thread, or extends the agent's own claim.
pub(super) async fn renew_claim(state: &AppState, agent: Participant) -> ApiResult<()> {
    let (mut transaction, thread) = begin_as_claimant(state, agent).await?;
    let agent_id = Some(agent.user_id);
    store_claim(&mut transaction, agent.borrower_id, agent_id, state.now()).await?;
    transaction.commit().await?;
    if thread.claimed_by.is_none() {
        publish_queue_change(state, agent.borrower_id);
    }
    Ok(())
}

/// Claims the thread even if another agent holds it.
pub async fn take_over_thread(
    connection: &mut PgConnection,
    agent: Participant,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    lock_thread(connection, agent.borrower_id, now).await?;
    Ok(store_claim(connection, agent.borrower_id, Some(agent.user_id), now).await?)
}

pub async fn release_claim(state: &AppState, agent: Participant) -> ApiResult<()> {
    let (mut transaction, _) = begin_as_claimant(state, agent).await?;
    store_claim(&mut transaction, agent.borrower_id, None, state.now()).await?;
    transaction.commit().await?;
    publish_queue_change(state, agent.borrower_id);
    Ok(())
}

/// Takes the thread out of the queue, unless it has a message after `last_seq`.
pub async fn close_thread(
    connection: &mut PgConnection,
    agent: Participant,
    last_seq: i64,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let thread = lock_thread(connection, agent.borrower_id, now).await?;
    thread.check_claim(agent)?;
    if thread.last_seq != last_seq {
        let detail = format!("lastSeq is {last_seq}, expected {}", thread.last_seq);
        return Err(THREAD_CHANGED.with_detail(detail));
    }
    Ok(dequeue_thread(connection, agent.borrower_id).await?)
}

pub async fn dequeue_thread(connection: &mut PgConnection, borrower_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE chat_threads SET is_open = false, waiting_since = NULL, claimed_by = NULL, claim_expires_at = NULL
         WHERE borrower_id = $1",
        borrower_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub fn publish_queue_change(state: &AppState, borrower_id: Uuid) {
    let id = Some(borrower_id);
    state.live.publish_event(Audience::Agents, Topic::Queue, id);
}

/// Locks the thread, and fails if another agent holds its claim.
async fn begin_as_claimant(
    state: &AppState,
    agent: Participant,
) -> ApiResult<(Transaction<'static, Postgres>, LockedThread)> {
    let mut transaction = state.pool.begin().await?;
    let thread = lock_thread(&mut transaction, agent.borrower_id, state.now()).await?;
    thread.check_claim(agent)?;
    Ok((transaction, thread))
}
