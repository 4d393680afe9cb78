//! The applications that wait for an agent, and what the agent compares.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    audit::{AuditAction, record_views},
    case::Case,
};
use crate::{
    AppState,
    domain::kyc::KycReason,
    http::{ApiResult, Page, PageQuery, TimeCursor, errors::NOT_FOUND},
    kyc::{Application, find_application, list_duplicate_user_ids},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewSummary {
    pub borrower_id: Uuid,
    full_name: String,
    reasons: Vec<KycReason>,
    submitted_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct Review {
    applicant: ReviewSubject,
    /// Other accounts with the same ID number, the approved one first.
    duplicates: Vec<ReviewSubject>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReviewSubject {
    application: Application,
    phone: Option<String>,
    id_photo_id: Option<Uuid>,
    selfie_photo_id: Option<Uuid>,
}

pub(super) async fn count_reviews(pool: &PgPool) -> sqlx::Result<i64> {
    sqlx::query_scalar!(r#"SELECT count(*) AS "count!" FROM profiles WHERE decided_at IS NULL"#)
        .fetch_one(pool)
        .await
}

/// Returns one page, oldest first.
pub(super) async fn list_reviews(
    pool: &PgPool,
    page: &PageQuery,
) -> ApiResult<Page<ReviewSummary>> {
    let after = page.parse_cursor()?.unwrap_or(TimeCursor::EARLIEST);
    let reviews = sqlx::query_as!(
        ReviewSummary,
        r#"SELECT user_id AS borrower_id, full_name AS "full_name!", reasons AS "reasons: Vec<KycReason>", submitted_at
           FROM profiles JOIN users ON users.id = user_id
           WHERE decided_at IS NULL AND (submitted_at, user_id) > ($1, $2)
           ORDER BY submitted_at, user_id LIMIT $3"#,
        after.time,
        after.id,
        page.get_row_limit(),
    )
    .fetch_all(pool)
    .await?;
    Ok(page.build_page(reviews, |review| TimeCursor {
        time: review.submitted_at,
        id: review.borrower_id,
    }))
}

/// Logs the view against the applicant and against each duplicate.
pub(super) async fn load_review(state: &AppState, case: Case) -> ApiResult<Review> {
    let applicant = load_subject(&state.pool, case.borrower_id).await?;
    let mut viewed_ids = list_duplicate_user_ids(&state.pool, case.borrower_id).await?;
    let mut duplicates = Vec::new();
    for &user_id in &viewed_ids {
        duplicates.push(load_subject(&state.pool, user_id).await?);
    }
    viewed_ids.push(case.borrower_id);
    record_views(
        state,
        case.agent_id,
        &viewed_ids,
        AuditAction::ApplicationViewed,
    )
    .await?;
    Ok(Review {
        applicant,
        duplicates,
    })
}

async fn load_subject(pool: &PgPool, user_id: Uuid) -> ApiResult<ReviewSubject> {
    let application = find_application(pool, user_id)
        .await?
        .ok_or_else(|| NOT_FOUND.with_detail(format!("borrower {user_id} has no application")))?;
    let row = sqlx::query!(
        "SELECT phone,
             (SELECT photo_id FROM kyc_photos WHERE user_id = $1 AND kind = 'id_document') AS id_photo_id,
             (SELECT photo_id FROM kyc_photos WHERE user_id = $1 AND kind = 'selfie') AS selfie_photo_id
         FROM users WHERE id = $1",
        user_id,
    )
    .fetch_one(pool)
    .await?;
    Ok(ReviewSubject {
        application,
        phone: row.phone,
        id_photo_id: row.id_photo_id,
        selfie_photo_id: row.selfie_photo_id,
    })
}
