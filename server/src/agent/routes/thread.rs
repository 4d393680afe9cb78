//! The agents' side of a borrower's chat.

use axum::{extract::State, http::StatusCode};

use crate::{
    AppState,
    agent::{
        audit::{AuditAction, record_view},
        case::{BorrowerPath, Case},
    },
    chat::{self, ChatMessage, ChatPhoto, ChatStatus, SendMessageRequest, ThreadPosition},
    http::{ApiResult, Json, Page, PageQuery, Query},
    photo::{PhotoForm, PhotoUpload},
};

/// Returns the unread count and the borrower's read mark.
#[utoipa::path(get, path = "/agent/borrowers/{id}/chat", tag = "agent", security(("agent" = [])),
    params(BorrowerPath), responses((status = OK, body = ChatStatus)))]
pub async fn get_thread_status(
    case: Case,
    State(state): State<AppState>,
) -> ApiResult<Json<ChatStatus>> {
    Ok(Json(chat::load_status(&state, case.into()).await?))
}

/// Lists the thread, newest first.
#[utoipa::path(get, path = "/agent/borrowers/{id}/chat/messages", tag = "agent", security(("agent" = [])),
    params(BorrowerPath, PageQuery), responses((status = OK, body = Page<ChatMessage>)))]
pub async fn list_thread_messages(
    case: Case,
    State(state): State<AppState>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<ChatMessage>>> {
    record_view(&state, case, AuditAction::ChatViewed).await?;
    let messages = chat::list_messages(&state.pool, case.borrower_id, &page).await?;
    Ok(Json(messages))
}

/// Replies and claims the thread. Refused while another agent holds the claim.
#[utoipa::path(post, path = "/agent/borrowers/{id}/chat/messages", tag = "agent", security(("agent" = [])),
    params(BorrowerPath), request_body = SendMessageRequest, responses((status = OK, body = ChatMessage)))]
pub async fn send_thread_message(
    case: Case,
    State(state): State<AppState>,
    Json(request): Json<SendMessageRequest>,
) -> ApiResult<Json<ChatMessage>> {
    let message = chat::send_message(&state, case.into(), &request).await?;
    Ok(Json(message))
}

/// Marks the borrower's messages up to `lastSeq` as read.
#[utoipa::path(post, path = "/agent/borrowers/{id}/chat/read", tag = "agent", security(("agent" = [])),
    params(BorrowerPath), request_body = ThreadPosition, responses((status = NO_CONTENT)))]
pub async fn mark_thread_read(
    case: Case,
    State(state): State<AppState>,
    Json(position): Json<ThreadPosition>,
) -> ApiResult<StatusCode> {
    chat::mark_messages_read(&state, case.into(), position.last_seq).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Tells the borrower that the agent is typing, and claims the thread.
#[utoipa::path(post, path = "/agent/borrowers/{id}/chat/typing", tag = "agent", security(("agent" = [])),
    params(BorrowerPath), responses((status = NO_CONTENT)))]
pub async fn send_thread_typing(
    case: Case,
    State(state): State<AppState>,
) -> ApiResult<StatusCode> {
    chat::publish_typing(&state, case.into()).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Stores a photo for the next reply.
#[utoipa::path(post, path = "/agent/borrowers/{id}/chat/photos", tag = "agent", security(("agent" = [])),
    params(BorrowerPath), request_body(content = PhotoForm, content_type = "multipart/form-data"),
    responses((status = OK, body = ChatPhoto)))]
pub async fn upload_thread_photo(
    case: Case,
    State(state): State<AppState>,
    PhotoUpload(upload): PhotoUpload,
) -> ApiResult<Json<ChatPhoto>> {
    let photo = chat::store_chat_photo(&state, case.borrower_id, upload).await?;
    Ok(Json(photo))
}
