use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{
    disclosure::{Disclosure, build_schedule_rows},
    errors::{RATE_CHANGED, RATE_TOO_HIGH},
    offer::{LoanSelection, Offer, QuoteProduct},
};
use crate::{
    AppState,
    domain::{
        calendar::to_business_date,
        money::PositiveMoney,
        policy::{MAX_MONTHLY_RATE, QUOTE_LIFETIME},
        rate::Rate,
    },
    http::ApiResult,
};

// `LoanSelection` is not flattened into this, because serde then loses an invalid field's name.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct QuoteRequest {
    pub product: QuoteProduct,
    pub principal: PositiveMoney,
    pub term_months: u32,
    /// Required for `installment`.
    pub deal_id: Option<Uuid>,
    /// The code of a cashier's request, which fixes the store, item and price.
    pub store_request_code: Option<String>,
    /// The rate that the app showed. The quote is refused if the server's rate differs.
    pub expected_monthly_rate: Option<Rate>,
    /// What the borrower is buying.
    #[validate(length(max = 80))]
    #[schema(max_length = 80)]
    pub item_name: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Quote {
    pub id: Uuid,
    pub created_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
    #[serde(flatten)]
    pub disclosure: Disclosure,
}

/// Holds the price, but none of the limit.
pub async fn create_quote(
    state: &AppState,
    user_id: Uuid,
    request: QuoteRequest,
) -> ApiResult<Quote> {
    let expected_rate = request.expected_monthly_rate;
    if let Some(rate) = expected_rate.filter(|&rate| rate > MAX_MONTHLY_RATE) {
        let detail = format!("expectedMonthlyRate {rate} exceeds {MAX_MONTHLY_RATE}");
        return Err(RATE_TOO_HIGH.for_field("expectedMonthlyRate", detail));
    }
    let selection = LoanSelection {
        product: request.product,
        principal: request.principal,
        deal_id: request.deal_id,
        store_request_code: request.store_request_code,
    };
    let offer = Offer::load(state, user_id, &selection).await?;
    let pricing = offer.calculate_pricing(request.term_months)?;
    let now = state.now();
    offer.borrower.check_can_borrow(offer.principal, now)?;
    if let Some(rate) = expected_rate.filter(|&rate| rate != pricing.monthly_rate) {
        let detail = format!(
            "expectedMonthlyRate {rate} differs from {}",
            pricing.monthly_rate
        );
        return Err(RATE_CHANGED.with_detail(detail));
    }

    let quote_date = to_business_date(now);
    let schedule = build_schedule_rows(&pricing, quote_date);
    let store_request = offer.store_request.as_ref();
    let quote = Quote {
        id: Uuid::now_v7(),
        created_at: now,
        // A cashier's request started earlier, so it ends before the quote would.
        expires_at: store_request.map_or(now + QUOTE_LIFETIME, |request| request.expires_at),
        disclosure: Disclosure {
            product: offer.product,
            quote_date,
            lender: state.settings.lender.clone(),
            store_name: offer.deal.as_ref().map(|deal| deal.store_name.clone()),
            item_name: choose_item_name(&offer, request.item_name),
            pricing,
            first_installment_interest: schedule[0].interest,
            schedule,
        },
    };
    sqlx::query!(
        "INSERT INTO quotes (id, user_id, store_id, deal_id, store_request_id, disclosure, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        quote.id,
        user_id,
        offer.deal.as_ref().map(|deal| deal.store_id),
        request.deal_id,
        store_request.map(|request| request.id),
        Json(&quote.disclosure) as _,
        quote.expires_at,
    )
    .execute(&state.pool)
    .await?;
    Ok(quote)
}

fn choose_item_name(offer: &Offer, typed_name: Option<String>) -> Option<String> {
    if let Some(request) = &offer.store_request {
        return Some(request.item_name.clone());
    }
    let name = typed_name?.split_whitespace().collect::<Vec<_>>().join(" ");
    (offer.product == QuoteProduct::Installment && !name.is_empty()).then_some(name)
}
