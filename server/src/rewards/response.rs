use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    borrower::BorrowerSummary,
    domain::{
        loan::Product,
        money::Money,
        policy::{CASH_BASE_RATE, MAX_TIER, STEPS_PER_TIER},
        pricing::{PricingInput, calculate_quote, calculate_tier_rate},
        rate::Rate,
    },
    http::{ApiError, ApiResult},
};

const EXAMPLE_PRINCIPAL: Money = Money::from_pesos(10_000);
const EXAMPLE_TERM_MONTHS: u32 = 12;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Rewards {
    tier: i16,
    on_time_streak: i32,
    steps_per_tier: i32,
    cashback_total: Money,
    /// Absent at the highest tier.
    next_tier: Option<NextTier>,
    tiers: Vec<TierRate>,
    /// Steps earned by paying ahead, earliest first.
    upcoming_steps: Vec<UpcomingStep>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NextTier {
    tier: i16,
    steps_left: i32,
    example_principal: Money,
    example_term_months: u32,
    /// How much less the example cash loan costs at that tier.
    example_savings: Money,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TierRate {
    tier: i16,
    cash_monthly_rate: Rate,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpcomingStep {
    pub date: NaiveDate,
    pub step_count: i64,
}

pub(super) fn build_rewards(
    summary: &BorrowerSummary,
    upcoming_steps: Vec<UpcomingStep>,
) -> ApiResult<Rewards> {
    let build_tier_rate = |tier| TierRate {
        tier,
        cash_monthly_rate: calculate_tier_rate(CASH_BASE_RATE, tier),
    };
    Ok(Rewards {
        tier: summary.standing.tier,
        on_time_streak: summary.standing.on_time_streak,
        steps_per_tier: STEPS_PER_TIER,
        cashback_total: summary.cashback_total,
        next_tier: (summary.standing.tier < MAX_TIER)
            .then(|| build_next_tier(summary))
            .transpose()?,
        tiers: (1..=MAX_TIER).map(build_tier_rate).collect(),
        upcoming_steps,
    })
}

fn build_next_tier(summary: &BorrowerSummary) -> ApiResult<NextTier> {
    let calculate_example_cost = |tier| {
        let input = PricingInput {
            product: Product::Cash,
            principal: EXAMPLE_PRINCIPAL,
            term_months: EXAMPLE_TERM_MONTHS,
            base_rate: CASH_BASE_RATE,
            down_payment_rate: Rate::ZERO,
            tier,
            grade: summary.grade,
        };
        calculate_quote(&input)
            .map(|pricing| pricing.total_cost)
            .map_err(ApiError::internal)
    };
    let tier = summary.standing.tier + 1;
    Ok(NextTier {
        tier,
        steps_left: STEPS_PER_TIER - summary.standing.on_time_streak % STEPS_PER_TIER,
        example_principal: EXAMPLE_PRINCIPAL,
        example_term_months: EXAMPLE_TERM_MONTHS,
        example_savings: calculate_example_cost(tier - 1)? - calculate_example_cost(tier)?,
    })
}
