//! What one borrower is offered for one amount. The preview and the quote both price from it.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::errors::{
    AMOUNT_BELOW_MINIMUM, AMOUNT_OUTSIDE_DEAL, DEAL_ENDED, RATE_TOO_HIGH, STORE_REQUEST_MISMATCH,
    TERM_UNAVAILABLE,
};
use crate::{
    AppState,
    borrower::{BorrowerSummary, load_borrower_summary},
    checkout::{StoreRequest, load_open_request},
    domain::{
        loan::Product,
        money::{Money, PositiveMoney},
        policy::{CASH_BASE_RATE, MAX_TERM_MONTHS},
        pricing::{Pricing, PricingError, PricingInput, calculate_quote},
        rate::Rate,
    },
    http::{
        ApiError, ApiResult,
        errors::{FIELD_INVALID, FIELD_REQUIRED, NOT_FOUND},
    },
    store::{Deal, find_deal},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum QuoteProduct {
    Installment,
    Cash,
}

impl From<QuoteProduct> for Product {
    fn from(product: QuoteProduct) -> Self {
        match product {
            QuoteProduct::Installment => Self::Installment,
            QuoteProduct::Cash => Self::Cash,
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoanSelection {
    pub product: QuoteProduct,
    pub principal: PositiveMoney,
    /// Required for `installment`.
    pub deal_id: Option<Uuid>,
    /// The code of a cashier's request, which fixes the store, item and price.
    pub store_request_code: Option<String>,
}

pub(super) struct Offer {
    pub product: QuoteProduct,
    pub principal: Money,
    pub borrower: BorrowerSummary,
    pub deal: Option<Deal>,
    pub store_request: Option<StoreRequest>,
    /// In months, ascending.
    pub terms: Vec<u32>,
}

impl Offer {
    pub async fn load(
        state: &AppState,
        user_id: Uuid,
        selection: &LoanSelection,
    ) -> ApiResult<Self> {
        let principal = selection.principal.get();
        let borrower = load_borrower_summary(&state.pool, user_id, state.today()).await?;
        let deal = load_selected_deal(state, selection).await?;
        let store_request = match &selection.store_request_code {
            Some(code) => Some(load_open_request(&state.pool, user_id, code, state.now()).await?),
            None => None,
        };
        if let Some(request) = &store_request {
            check_request_matches(request, deal.as_ref(), principal)?;
        }
        let terms = match &deal {
            Some(deal) => deal.terms.iter().map(|term| term.unsigned_abs()).collect(),
            None => (state.settings.minimum_cash_term_months..=MAX_TERM_MONTHS).collect(),
        };
        Ok(Self {
            product: selection.product,
            principal,
            borrower,
            deal,
            store_request,
            terms,
        })
    }

    pub fn calculate_pricing(&self, term_months: u32) -> ApiResult<Pricing> {
        if !self.terms.contains(&term_months) {
            let detail = format!("termMonths {term_months} is not one of {:?}", self.terms);
            return Err(TERM_UNAVAILABLE.for_field("termMonths", detail));
        }
        let deal = self.deal.as_ref();
        let input = PricingInput {
            product: self.product.into(),
            principal: self.principal,
            term_months,
            base_rate: deal.map_or(CASH_BASE_RATE, |deal| deal.base_monthly_rate),
            down_payment_rate: deal.map_or(Rate::ZERO, |deal| deal.down_payment_rate),
            tier: self.borrower.standing.tier,
            grade: self.borrower.grade,
        };
        calculate_quote(&input).map_err(convert_pricing_error)
    }
}

async fn load_selected_deal(
    state: &AppState,
    selection: &LoanSelection,
) -> ApiResult<Option<Deal>> {
    let deal_id = match (selection.product, selection.deal_id) {
        (QuoteProduct::Installment, Some(deal_id)) => deal_id,
        (QuoteProduct::Installment, None) => {
            return Err(FIELD_REQUIRED.for_field("dealId", "product installment requires dealId"));
        }
        (QuoteProduct::Cash, Some(_)) => {
            return Err(FIELD_INVALID.for_field("dealId", "product cash takes no dealId"));
        }
        (QuoteProduct::Cash, None) => return Ok(None),
    };
    let deal = find_deal(&state.pool, deal_id)
        .await?
        .ok_or_else(|| NOT_FOUND.for_field("dealId", format!("deal {deal_id} does not exist")))?;
    if deal.valid_until < state.today() {
        let detail = format!("deal {deal_id} was valid until {}", deal.valid_until);
        return Err(DEAL_ENDED.for_field("dealId", detail));
    }
    let principal = selection.principal.get();
    if !(deal.min_amount..=deal.max_amount).contains(&principal) {
        let detail = format!(
            "principal {principal} is outside {} to {}",
            deal.min_amount, deal.max_amount
        );
        return Err(AMOUNT_OUTSIDE_DEAL.for_field("principal", detail));
    }
    Ok(Some(deal))
}

fn check_request_matches(
    request: &StoreRequest,
    deal: Option<&Deal>,
    principal: Money,
) -> ApiResult<()> {
    if request.price == principal && deal.is_some_and(|deal| deal.store_id == request.store_id) {
        return Ok(());
    }
    Err(STORE_REQUEST_MISMATCH.with_detail(format!(
        "the request requires principal {} and a deal of store {}",
        request.price, request.store_id
    )))
}

fn convert_pricing_error(error: PricingError) -> ApiError {
    let (code, field) = match error {
        PricingError::TermOutOfRange(_) => (TERM_UNAVAILABLE, "termMonths"),
        PricingError::RateTooHigh(_) => (RATE_TOO_HIGH, "dealId"),
        PricingError::AmountTooSmall(_) => (AMOUNT_BELOW_MINIMUM, "principal"),
    };
    code.for_field(field, error.to_string())
}
