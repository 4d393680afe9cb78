use aws_lc_rs::digest::{SHA256, digest};
use axum::{extract::FromRequestParts, http::request::Parts};
use serde::{Serialize, de::DeserializeOwned};
use sqlx::PgExecutor;
use utoipa::{
    IntoParams,
    openapi::{
        Object, Required, Type,
        path::{Parameter, ParameterBuilder, ParameterIn},
    },
};
use uuid::Uuid;

use crate::http::{
    ApiError, ApiResult, Session,
    errors::{IDEMPOTENCY_KEY_REQUIRED, IDEMPOTENCY_KEY_REUSED},
};

const HEADER_NAME: &str = "Idempotency-Key";
pub(super) const MAX_KEY_LENGTH: usize = 128;

/// The `Idempotency-Key` header. It must follow a role extractor.
pub struct IdempotencyKey {
    pub user_id: Uuid,
    pub key: String,
    pub path: String,
}

impl IdempotencyKey {
    pub fn bind_request(self, body: &impl Serialize) -> ApiResult<IdempotentRequest> {
        let request = serde_json::to_vec(&(&self.path, body)).map_err(ApiError::internal)?;
        let request_hash = digest(&SHA256, &request).as_ref().to_vec();
        Ok(IdempotentRequest {
            user_id: self.user_id,
            key: self.key,
            request_hash,
        })
    }
}

impl<S: Sync> FromRequestParts<S> for IdempotencyKey {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        let session = parts.extensions.get::<Session>();
        let session = session
            .ok_or_else(|| ApiError::internal("no role extractor precedes IdempotencyKey"))?;
        let key = parts
            .headers
            .get(HEADER_NAME)
            .and_then(|value| value.to_str().ok())
            .filter(|key| (1..=MAX_KEY_LENGTH).contains(&key.len()))
            .ok_or_else(|| {
                let detail =
                    format!("{HEADER_NAME} must have 1 to {MAX_KEY_LENGTH} ASCII characters");
                IDEMPOTENCY_KEY_REQUIRED.with_detail(detail)
            })?;
        Ok(Self {
            user_id: session.user_id,
            key: key.to_owned(),
            path: parts.uri.path().to_owned(),
        })
    }
}

impl IntoParams for IdempotencyKey {
    fn into_params(_: impl Fn() -> Option<ParameterIn>) -> Vec<Parameter> {
        let parameter = ParameterBuilder::new()
            .name(HEADER_NAME)
            .parameter_in(ParameterIn::Header)
            .required(Required::True)
            .schema(Some(Object::with_type(Type::String)));
        vec![parameter.build()]
    }
}

/// A key with the hash of the request that carried it.
pub struct IdempotentRequest {
    user_id: Uuid,
    key: String,
    request_hash: Vec<u8>,
}

/// A row of `idempotency_keys`, which a money transaction writes at commit.
pub struct IdempotencyRecord<'a> {
    pub key: &'a str,
    pub request_hash: &'a [u8],
    pub response: String,
}

impl IdempotentRequest {
    pub fn build_record(&self, response: &impl Serialize) -> ApiResult<IdempotencyRecord<'_>> {
        Ok(IdempotencyRecord {
            key: &self.key,
            request_hash: &self.request_hash,
            response: serde_json::to_string(response).map_err(ApiError::internal)?,
        })
    }

    /// Fails if the key was used for another request or withdrawn.
    pub async fn find_response<T: DeserializeOwned>(
        &self,
        executor: impl PgExecutor<'_>,
    ) -> ApiResult<Option<T>> {
        let Some(stored) = find_stored_request(executor, self.user_id, &self.key).await? else {
            return Ok(None);
        };
        match stored.response {
            Some(response) if stored.request_hash.as_ref() == Some(&self.request_hash) => {
                serde_json::from_str(&response)
                    .map(Some)
                    .map_err(ApiError::internal)
            }
            _ => Err(IDEMPOTENCY_KEY_REUSED.with_detail(format!(
                "{HEADER_NAME} {} was withdrawn or used for another request",
                self.key
            ))),
        }
    }
}

pub(super) struct StoredRequest {
    request_hash: Option<Vec<u8>>,
    pub response: Option<String>,
}

pub(super) async fn find_stored_request(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    key: &str,
) -> sqlx::Result<Option<StoredRequest>> {
    sqlx::query_as!(
        StoredRequest,
        "SELECT request_hash, response FROM idempotency_keys WHERE user_id = $1 AND key = $2",
        user_id,
        key,
    )
    .fetch_optional(executor)
    .await
}

/// Reserves an unused `key`, so that a request still in flight can no longer apply.
pub(super) async fn withdraw_key(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    key: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO idempotency_keys (user_id, key) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        user_id,
        key,
    )
    .execute(executor)
    .await?;
    Ok(())
}
