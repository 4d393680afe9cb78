//! The price of a new loan.

#[cfg(test)]
mod tests;

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    amortization::{
        calculate_present_value, convert_to_yearly_rate, solve_monthly_rate, split_installments,
    },
    loan::Product,
    money::Money,
    policy,
    rate::Rate,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "text")]
pub enum Grade {
    A,
    B,
    C,
}

#[derive(Clone, Copy, Debug)]
pub struct PricingInput {
    pub product: Product,
    pub principal: Money,
    pub term_months: u32,
    pub base_rate: Rate,
    pub down_payment_rate: Rate,
    pub tier: i16,
    pub grade: Grade,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Pricing {
    pub principal: Money,
    pub term_months: u32,
    pub monthly_rate: Rate,
    pub effective_monthly_rate: Rate,
    pub effective_yearly_rate: Rate,
    pub down_payment: Money,
    pub amount_financed: Money,
    pub interest: Money,
    pub processing_fee: Money,
    pub finance_charge: Money,
    pub net_proceeds: Money,
    /// The down payment and the processing fee of a store purchase.
    pub due_at_store: Money,
    pub monthly_installment: Money,
    pub last_installment: Money,
    pub total_repayable: Money,
    pub total_cost: Money,
}

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum PricingError {
    #[error("termMonths {0} is outside 1 to {max}", max = policy::MAX_TERM_MONTHS)]
    TermOutOfRange(u32),
    #[error("base rate {0} exceeds {max}", max = policy::MAX_MONTHLY_RATE)]
    RateTooHigh(Rate),
    #[error("amount financed {0} is below {min}", min = policy::MIN_AMOUNT_FINANCED)]
    AmountTooSmall(Money),
}

pub fn calculate_quote(input: &PricingInput) -> Result<Pricing, PricingError> {
    let PricingInput {
        principal,
        term_months,
        ..
    } = *input;
    let down_payment = Money::round_half_up(principal * input.down_payment_rate.to_decimal());
    let amount_financed = principal - down_payment;
    check_bounds(input, amount_financed)?;
    let has_legal_ceilings = is_small_loan(amount_financed, term_months);

    let mut monthly_rate = calculate_tier_rate(input.base_rate, input.tier);
    if has_legal_ceilings {
        let ceiling =
            amount_financed * policy::SMALL_LOAN_MAX_NOMINAL_RATE / principal.to_decimal();
        monthly_rate = monthly_rate.min(Rate::round_down(ceiling));
    }
    let interest =
        Money::round_half_up(principal * monthly_rate.to_decimal() * Decimal::from(term_months));
    let total_repayable = amount_financed + interest;
    let amounts = split_installments(total_repayable, term_months);

    let mut processing_fee = calculate_processing_fee(input, monthly_rate, amount_financed);
    if has_legal_ceilings {
        let lowest_proceeds =
            calculate_present_value(&amounts, policy::SMALL_LOAN_MAX_EFFECTIVE_RATE);
        processing_fee = processing_fee.min(Money::round_down(
            amount_financed.to_decimal() - lowest_proceeds,
        ));
    }
    let net_proceeds = amount_financed - processing_fee;
    let effective_rate = solve_monthly_rate(net_proceeds, &amounts);
    let is_store_purchase = input.product == Product::Installment;
    let due_at_store = if is_store_purchase {
        down_payment + processing_fee
    } else {
        Money::ZERO
    };

    Ok(Pricing {
        principal,
        term_months,
        monthly_rate,
        effective_monthly_rate: Rate::round_half_up(effective_rate),
        effective_yearly_rate: convert_to_yearly_rate(effective_rate),
        down_payment,
        amount_financed,
        interest,
        processing_fee,
        finance_charge: interest + processing_fee,
        net_proceeds,
        due_at_store,
        monthly_installment: amounts[0],
        last_installment: amounts[amounts.len() - 1],
        total_repayable,
        total_cost: total_repayable + due_at_store,
    })
}

pub fn calculate_tier_rate(base_rate: Rate, tier: i16) -> Rate {
    let discount = policy::RATE_DISCOUNT_PER_TIER * Decimal::from(tier - 1);
    Rate::round_half_up(base_rate.to_decimal() * (Decimal::ONE - discount))
}

pub fn is_small_loan(amount_financed: Money, term_months: u32) -> bool {
    amount_financed <= policy::SMALL_LOAN_MAX_AMOUNT
        && term_months <= policy::SMALL_LOAN_MAX_TERM_MONTHS
}

fn check_bounds(input: &PricingInput, amount_financed: Money) -> Result<(), PricingError> {
    if !(1..=policy::MAX_TERM_MONTHS).contains(&input.term_months) {
        return Err(PricingError::TermOutOfRange(input.term_months));
    }
    if input.base_rate > policy::MAX_MONTHLY_RATE {
        return Err(PricingError::RateTooHigh(input.base_rate));
    }
    if amount_financed < policy::MIN_AMOUNT_FINANCED {
        return Err(PricingError::AmountTooSmall(amount_financed));
    }
    Ok(())
}

fn calculate_processing_fee(
    input: &PricingInput,
    monthly_rate: Rate,
    amount_financed: Money,
) -> Money {
    if monthly_rate.is_zero() {
        return Money::ZERO;
    }
    let grade_share = match input.grade {
        Grade::A => policy::FEE_SHARE_A,
        Grade::B => policy::FEE_SHARE_B,
        Grade::C => policy::FEE_SHARE_C,
    };
    let minimum =
        Money::round_half_up(input.principal * policy::MIN_FEE_SHARE) + policy::MIN_FEE_FIXED_PART;
    // fee ≤ share × (amount_financed − fee), solved for the fee.
    let share = policy::MAX_FEE_SHARE_OF_PROCEEDS;
    let cap = Money::round_down(amount_financed * share / (Decimal::ONE + share));
    minimum
        .max(Money::round_half_up(input.principal * grade_share))
        .min(cap)
}
