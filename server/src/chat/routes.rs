use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{
    ChatMessage, ChatPhoto, ChatStatus, SendMessageRequest, ThreadPosition, list_messages,
    load_status, mark_messages_read, photos::load_chat_photo, publish_typing, send_message,
    store_chat_photo,
};
use crate::{
    AppState,
    http::{ApiResult, Borrower, Json, Page, PageQuery, Path, Query},
    photo::{JpegResponse, PhotoForm, PhotoUpload},
};

/// Returns the unread count, the read mark and the measured reply time.
#[utoipa::path(get, path = "/chat", tag = "chat", security(("borrower" = [])),
    responses((status = OK, body = ChatStatus)))]
pub async fn get_chat_status(
    borrower: Borrower,
    State(state): State<AppState>,
) -> ApiResult<Json<ChatStatus>> {
    Ok(Json(load_status(&state, borrower.into()).await?))
}

/// Lists the thread, newest first.
#[utoipa::path(get, path = "/chat/messages", tag = "chat", security(("borrower" = [])),
    params(PageQuery), responses((status = OK, body = Page<ChatMessage>)))]
pub async fn list_chat_messages(
    borrower: Borrower,
    State(state): State<AppState>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<ChatMessage>>> {
    let messages = list_messages(&state.pool, borrower.user_id, &page).await?;
    Ok(Json(messages))
}

/// Sends a message, at most once per `clientId`.
#[utoipa::path(post, path = "/chat/messages", tag = "chat", security(("borrower" = [])),
    request_body = SendMessageRequest, responses((status = OK, body = ChatMessage)))]
pub async fn send_chat_message(
    borrower: Borrower,
    State(state): State<AppState>,
    Json(request): Json<SendMessageRequest>,
) -> ApiResult<Json<ChatMessage>> {
    Ok(Json(send_message(&state, borrower.into(), &request).await?))
}

/// Marks the agents' messages up to `lastSeq` as read.
#[utoipa::path(post, path = "/chat/read", tag = "chat", security(("borrower" = [])),
    request_body = ThreadPosition, responses((status = NO_CONTENT)))]
pub async fn mark_chat_read(
    borrower: Borrower,
    State(state): State<AppState>,
    Json(position): Json<ThreadPosition>,
) -> ApiResult<StatusCode> {
    mark_messages_read(&state, borrower.into(), position.last_seq).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Tells the agents that the borrower is typing.
#[utoipa::path(post, path = "/chat/typing", tag = "chat", security(("borrower" = [])),
    responses((status = NO_CONTENT)))]
pub async fn send_chat_typing(
    borrower: Borrower,
    State(state): State<AppState>,
) -> ApiResult<StatusCode> {
    publish_typing(&state, borrower.into()).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Stores a photo for the next message.
#[utoipa::path(post, path = "/chat/photos", tag = "chat", security(("borrower" = [])),
    request_body(content = PhotoForm, content_type = "multipart/form-data"),
    responses((status = OK, body = ChatPhoto)))]
pub async fn upload_chat_photo(
    borrower: Borrower,
    State(state): State<AppState>,
    PhotoUpload(upload): PhotoUpload,
) -> ApiResult<Json<ChatPhoto>> {
    let photo = store_chat_photo(&state, borrower.user_id, upload).await?;
    Ok(Json(photo))
}

/// Returns a photo of the borrower's own thread.
#[utoipa::path(get, path = "/chat/photos/{id}", tag = "chat", security(("borrower" = [])),
    params(("id" = Uuid, Path)), responses((status = OK, content_type = "image/jpeg")))]
pub async fn get_chat_photo(
    borrower: Borrower,
    State(state): State<AppState>,
    Path(photo_id): Path<Uuid>,
) -> ApiResult<JpegResponse> {
    load_chat_photo(&state, borrower.user_id, photo_id).await
}
