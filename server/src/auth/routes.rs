use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    code::{CodePurpose, CodeSent, parse_phone_field, send_code, verify_code},
    queries::{CurrentUser, find_or_create_user, load_current_user},
    session::{Session, create_session, revoke_session},
};
use crate::{
    AppState,
    http::{ApiResult, Json},
};

#[derive(Deserialize, ToSchema)]
pub struct CodeRequest {
    /// A Philippine mobile number in any usual spelling.
    #[schema(example = "0917 123 4567")]
    phone: String,
}

/// Sends a 6-digit sign-in code by SMS.
#[utoipa::path(post, path = "/auth/code", tag = "auth", request_body = CodeRequest,
    responses((status = OK, body = CodeSent)))]
pub async fn request_code(
    State(state): State<AppState>,
    Json(request): Json<CodeRequest>,
) -> ApiResult<Json<CodeSent>> {
    let phone = parse_phone_field("phone", &request.phone)?;
    Ok(Json(
        send_code(&state, phone.as_str(), CodePurpose::SignIn).await?,
    ))
}

#[derive(Deserialize, ToSchema)]
pub struct SignInRequest {
    phone: String,
    code: String,
}

#[derive(Serialize, ToSchema)]
pub struct SignInResponse {
    token: String,
    user: CurrentUser,
}

/// Exchanges a code for a session token. A new phone number becomes a borrower.
#[utoipa::path(post, path = "/auth/verify", tag = "auth", request_body = SignInRequest,
    responses((status = OK, body = SignInResponse)))]
pub async fn sign_in(
    State(state): State<AppState>,
    Json(request): Json<SignInRequest>,
) -> ApiResult<Json<SignInResponse>> {
    let phone = parse_phone_field("phone", &request.phone)?;
    verify_code(&state, phone.as_str(), CodePurpose::SignIn, &request.code).await?;
    let user_id = find_or_create_user(&state.pool, &phone, state.now()).await?;
    let token = create_session(&state, user_id).await?;
    Ok(Json(SignInResponse {
        token,
        user: load_current_user(&state.pool, user_id).await?,
    }))
}

/// Revokes the session.
#[utoipa::path(post, path = "/auth/sign-out", tag = "auth",
    security(("borrower" = []), ("agent" = []), ("cashier" = [])),
    responses((status = NO_CONTENT)))]
pub async fn sign_out(session: Session, State(state): State<AppState>) -> ApiResult<StatusCode> {
    revoke_session(&state.pool, session.id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the signed-in user.
#[utoipa::path(get, path = "/me", tag = "auth",
    security(("borrower" = []), ("agent" = []), ("cashier" = [])),
    responses((status = OK, body = CurrentUser)))]
pub async fn get_current_user(
    session: Session,
    State(state): State<AppState>,
) -> ApiResult<Json<CurrentUser>> {
    Ok(Json(load_current_user(&state.pool, session.user_id).await?))
}
