//! Stores an application and decides it, in one transaction.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    ApplicationRequest,
    application::hash_id_number,
    errors::{APPLICATION_EXISTS, APPLICATION_LIMITED},
    photos::check_photos,
    request::NormalizedFields,
    review::{grant_credit_limit, lock_kyc_status},
};
use crate::{
    AppState,
    auth::{KycStatus, hash_new_pin, store_pin_hash},
    domain::{
        calendar::to_business_date,
        identifier::mask_identifier,
        kyc::{
            Applicant, Citizenship, IdType, IncomeSource, KycDecision, KycReason, Score,
            ScoreFactor, calculate_credit_limit, calculate_score, decide_application,
        },
        money::Money,
        pricing::Grade,
    },
    http::ApiResult,
    live::{Audience, Topic},
    payout_account::{erase_payout_accounts, insert_payout_account},
    rate_limit::RateLimit,
};

const SUBMISSION_LIMIT: RateLimit = RateLimit {
    action: "submit_application",
    max_attempts: 10,
    window: TimeDelta::days(1),
    error: APPLICATION_LIMITED,
};

struct Submission<'a> {
    user_id: Uuid,
    request: &'a ApplicationRequest,
    fields: &'a NormalizedFields,
    id_number_hash: &'a [u8],
    score: &'a Score,
    status: KycStatus,
    reasons: &'a [KycReason],
    now: DateTime<Utc>,
}

pub async fn submit_application(
    state: &AppState,
    user_id: Uuid,
    request: &ApplicationRequest,
) -> ApiResult<()> {
    let fields = request.validate(state.today())?;
    SUBMISSION_LIMIT
        .consume_attempt(state, &user_id.to_string())
        .await?;
    let pin_hash = hash_new_pin(state, "pin", &request.pin).await?;
    let id_number_hash = hash_id_number(&state.secrets, &fields.id_number);

    let mut transaction = state.pool.begin().await?;
    lock_open_applicant(&mut transaction, user_id).await?;
    let applicant = load_applicant(&mut transaction, user_id, request, &id_number_hash).await?;
    let now = state.now();
    let score = calculate_score(&applicant, to_business_date(now));
    let (status, reasons) = match decide_application(&applicant, to_business_date(now)) {
        KycDecision::Approved => (KycStatus::Approved, Vec::new()),
        KycDecision::Review(reasons) => (KycStatus::Review, reasons),
        KycDecision::NotEligible(reasons) => (KycStatus::Rejected, reasons),
    };

    let submission = Submission {
        user_id,
        request,
        fields: &fields,
        id_number_hash: &id_number_hash,
        score: &score,
        status,
        reasons: &reasons,
        now,
    };
    save_submission(&mut transaction, state, &submission).await?;
    store_pin_hash(&mut *transaction, user_id, &pin_hash).await?;
    erase_payout_accounts(&mut *transaction, user_id, now).await?;
    insert_payout_account(&mut *transaction, state, user_id, &fields.payout_account).await?;
    if status == KycStatus::Approved {
        let credit_limit = calculate_credit_limit(applicant.monthly_income, score.grade);
        grant_credit_limit(&mut transaction, user_id, credit_limit, now).await?;
    }
    transaction.commit().await?;

    state
        .live
        .publish_event(Audience::Borrower(user_id), Topic::Account, None);
    if status == KycStatus::Review {
        state
            .live
            .publish_event(Audience::Agents, Topic::Queue, Some(user_id));
    }
    Ok(())
}

/// Locks the user's row. Only a new or refused applicant passes, so that no one can replace the
/// PIN, payout account or photos of an account that has a limit or is in review.
pub(super) async fn lock_open_applicant(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<()> {
    match lock_kyc_status(connection, user_id).await? {
        None | Some(KycStatus::Rejected) => Ok(()),
        Some(status) => Err(APPLICATION_EXISTS.with_detail(format!("kyc_status is {status:?}"))),
    }
}

async fn load_applicant(
    connection: &mut PgConnection,
    user_id: Uuid,
    request: &ApplicationRequest,
    id_number_hash: &[u8],
) -> ApiResult<Applicant> {
    let has_passed_face_check = check_photos(connection, user_id).await?;
    // Simultaneous applications with one ID take turns, so that the later one sees the earlier.
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended(encode($1, 'hex'), 0))",
        id_number_hash
    )
    .execute(&mut *connection)
    .await?;
    let history = sqlx::query!(
        r#"SELECT EXISTS (SELECT FROM profiles WHERE id_number_hash = $2 AND user_id <> $1) AS "has_duplicate_id!",
               EXISTS (SELECT FROM profiles WHERE user_id = $1 AND was_rejected_by_agent) AS "was_rejected_by_agent!""#,
        user_id,
        id_number_hash,
    )
    .fetch_one(connection)
    .await?;
    Ok(Applicant {
        birth_date: request.birth_date,
        citizenship: request.citizenship,
        resides_in_philippines: request.locality_code.is_some(),
        location: request.location,
        id_type: request.id_type,
        monthly_income: request.monthly_income.get(),
        income_source: request.income_source,
        has_passed_face_check,
        has_duplicate_id: history.has_duplicate_id,
        was_rejected_by_agent: history.was_rejected_by_agent,
    })
}

async fn save_submission(
    connection: &mut PgConnection,
    state: &AppState,
    submission: &Submission<'_>,
) -> ApiResult<()> {
    let Submission {
        request, fields, ..
    } = submission;
    sqlx::query!(
        "WITH updated_user AS (UPDATE users SET full_name = $2, kyc_status = $3 WHERE id = $1)
         INSERT INTO profiles (user_id, birth_date, citizenship, locality_code, id_type,
             id_number_encrypted, id_number_hash, id_number_masked, monthly_income, income_source,
             employer, latitude, longitude, grade, score_factors, reasons, submitted_at, decided_at)
         VALUES ($1, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20)
         ON CONFLICT (user_id) DO UPDATE SET birth_date = $4, citizenship = $5, locality_code = $6,
             id_type = $7, id_number_encrypted = $8, id_number_hash = $9, id_number_masked = $10,
             monthly_income = $11, income_source = $12, employer = $13, latitude = $14,
             longitude = $15, grade = $16, score_factors = $17, reasons = $18, submitted_at = $19,
             decided_at = $20, rejection_note = NULL",
        submission.user_id,
        fields.full_name,
        submission.status as KycStatus,
        request.birth_date,
        request.citizenship as Citizenship,
        request.locality_code,
        request.id_type as IdType,
        state.secrets.encrypt_text(&fields.id_number)?,
        submission.id_number_hash,
        mask_identifier(&fields.id_number),
        request.monthly_income.get() as Money,
        request.income_source as IncomeSource,
        fields.employer,
        request.location.map(|location| location.latitude),
        request.location.map(|location| location.longitude),
        submission.score.grade as Grade,
        &submission.score.factors as &[ScoreFactor],
        submission.reasons as &[KycReason],
        submission.now,
        (submission.status != KycStatus::Review).then_some(submission.now),
    )
    .execute(connection)
    .await?;
    Ok(())
}
