use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::offer::{LoanSelection, Offer};
use crate::{
    AppState,
    domain::{calendar::add_months, money::Money, policy::MAX_TERM_MONTHS, pricing::Pricing},
    http::{ApiResult, Refusal},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuotePreview {
    /// The figures of every term on offer, shortest first.
    terms: Vec<Pricing>,
    /// A term of n months has the first n dates.
    due_dates: Vec<NaiveDate>,
    store_name: Option<String>,
    available_credit: Money,
    /// Why a quote for this amount would be refused.
    refusal: Option<Refusal>,
}

pub(super) async fn build_preview(
    state: &AppState,
    user_id: Uuid,
    selection: &LoanSelection,
) -> ApiResult<QuotePreview> {
    let offer = Offer::load(state, user_id, selection).await?;
    let terms = offer
        .terms
        .iter()
        .map(|&term_months| offer.calculate_pricing(term_months));
    let refusal = offer
        .borrower
        .check_can_borrow(offer.principal, state.now())
        .err();
    let today = state.today();
    Ok(QuotePreview {
        terms: terms.collect::<ApiResult<_>>()?,
        due_dates: (1..=MAX_TERM_MONTHS)
            .map(|month_count| add_months(today, month_count))
            .collect(),
        store_name: offer.deal.map(|deal| deal.store_name),
        available_credit: offer.borrower.get_available_credit(),
        refusal: refusal.map(Refusal::from),
    })
}
