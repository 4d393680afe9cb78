//! The chat queue, and who answers each thread.

use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::{
    AppState,
    agent::{
        audit::{AuditAction, record_decision, record_view, record_views},
        case::{BorrowerPath, Case},
        review::count_reviews,
    },
    chat::{self, QueueFilter, ThreadPosition, ThreadSummary},
    http::{Agent, ApiResult, Json, Page, PageQuery, Query},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Workload {
    waiting_chat_count: i64,
    review_count: i64,
}

/// Counts the chats and applications that wait for an agent.
#[utoipa::path(get, path = "/agent/workload", tag = "agent", security(("agent" = [])),
    responses((status = OK, body = Workload)))]
pub async fn get_workload(_: Agent, State(state): State<AppState>) -> ApiResult<Json<Workload>> {
    let queue = chat::measure_queue(&state.pool, state.now()).await?;
    Ok(Json(Workload {
        waiting_chat_count: queue.waiting_count,
        review_count: count_reviews(&state.pool).await?,
    }))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct QueueQuery {
    /// The default is `waiting`.
    #[param(inline)]
    filter: Option<QueueFilter>,
}

/// Lists the open chats.
#[utoipa::path(get, path = "/agent/queue", tag = "agent", security(("agent" = [])),
    params(QueueQuery, PageQuery), responses((status = OK, body = Page<ThreadSummary>)))]
pub async fn list_chat_queue(
    agent: Agent,
    State(state): State<AppState>,
    Query(query): Query<QueueQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<ThreadSummary>>> {
    let filter = query.filter.unwrap_or_default();
    let threads = chat::list_queue(&state.pool, filter, &page, state.now()).await?;
    let ids: Vec<_> = threads.items.iter().map(|item| item.borrower_id).collect();
    record_views(&state, agent.user_id, &ids, AuditAction::ListedInQueue).await?;
    Ok(Json(threads))
}

#[derive(Serialize, ToSchema)]
pub struct ThreadLookup {
    /// Null until someone writes.
    #[schema(required)]
    thread: Option<ThreadSummary>,
}

/// Returns the thread's wait and claim.
#[utoipa::path(get, path = "/agent/borrowers/{id}/thread", tag = "agent", security(("agent" = [])),
    params(BorrowerPath), responses((status = OK, body = ThreadLookup)))]
pub async fn get_thread(
    case: Case,
    State(state): State<AppState>,
) -> ApiResult<Json<ThreadLookup>> {
    record_view(&state, case, AuditAction::ChatViewed).await?;
    let ids = [case.borrower_id];
    let mut threads = chat::load_thread_summaries(&state.pool, &ids, state.now()).await?;
    let thread = threads.pop();
    Ok(Json(ThreadLookup { thread }))
}

/// Takes the claim from whichever agent holds it.
#[utoipa::path(post, path = "/agent/borrowers/{id}/thread/take-over", tag = "agent", security(("agent" = [])),
    params(BorrowerPath), responses((status = NO_CONTENT)))]
pub async fn take_over_thread(case: Case, State(state): State<AppState>) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    chat::take_over_thread(&mut transaction, case.into(), state.now()).await?;
    let decision = AuditAction::ChatTakenOver.into();
    record_decision(&mut transaction, case, decision, state.now()).await?;
    transaction.commit().await?;
    chat::publish_queue_change(&state, case.borrower_id);
    Ok(StatusCode::NO_CONTENT)
}

/// Gives up the agent's own claim.
#[utoipa::path(post, path = "/agent/borrowers/{id}/thread/release", tag = "agent", security(("agent" = [])),
    params(BorrowerPath), responses((status = NO_CONTENT)))]
pub async fn release_thread(case: Case, State(state): State<AppState>) -> ApiResult<StatusCode> {
    chat::release_claim(&state, case.into()).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Takes the thread out of the queue. Refused if it has a message after `lastSeq`.
#[utoipa::path(post, path = "/agent/borrowers/{id}/thread/close", tag = "agent", security(("agent" = [])),
    params(BorrowerPath), request_body = ThreadPosition, responses((status = NO_CONTENT)))]
pub async fn close_thread(
    case: Case,
    State(state): State<AppState>,
    Json(position): Json<ThreadPosition>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    chat::close_thread(
        &mut transaction,
        case.into(),
        position.last_seq,
        state.now(),
    )
    .await?;
    let decision = AuditAction::ChatClosed.into();
    record_decision(&mut transaction, case, decision, state.now()).await?;
    transaction.commit().await?;
    chat::publish_queue_change(&state, case.borrower_id);
    Ok(StatusCode::NO_CONTENT)
}
