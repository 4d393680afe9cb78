use axum::extract::State;

use super::response::{Rewards, UpcomingStep, build_rewards};
use crate::{
    AppState,
    borrower::load_borrower_summary,
    http::{ApiResult, Borrower, Json},
};

const MAX_UPCOMING_DATE_COUNT: i64 = 48;

/// Returns the streak, the tier, the cashback so far and what the next tier saves.
#[utoipa::path(get, path = "/rewards", tag = "rewards", security(("borrower" = [])),
    responses((status = OK, body = Rewards)))]
pub async fn get_rewards(
    borrower: Borrower,
    State(state): State<AppState>,
) -> ApiResult<Json<Rewards>> {
    let today = state.today();
    let summary = load_borrower_summary(&state.pool, borrower.user_id, today).await?;
    let upcoming_steps = sqlx::query_as!(
        UpcomingStep,
        r#"SELECT reward_date AS "date!", count(*) AS "step_count!" FROM installments
           WHERE user_id = $1 AND reward_date > $2 AND is_on_time
           GROUP BY reward_date ORDER BY reward_date LIMIT $3"#,
        borrower.user_id,
        today,
        MAX_UPCOMING_DATE_COUNT,
    )
    .fetch_all(&state.pool)
    .await?;
    build_rewards(&summary, upcoming_steps).map(Json)
}
