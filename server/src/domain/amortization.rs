//! Splitting a debt into installments, and the rates that discount them.

use rust_decimal::{Decimal, MathematicalOps, dec};

use super::{loan::Components, money::Money, rate::Rate};

/// Newton's method doubles the correct digits each step, so the result is exact to about 1e-16.
const SOLVER_STEP_TOLERANCE: Decimal = dec!(0.000_000_001);
const MAX_SOLVER_ITERATIONS: usize = 100;

/// Each installment is rounded down to a whole peso, and the last takes the remainder.
pub fn split_installments(total: Money, installment_count: u32) -> Vec<Money> {
    let regular = Money::round_down_to_peso(total.to_decimal() / Decimal::from(installment_count));
    let mut amounts = vec![regular; installment_count as usize - 1];
    amounts.push(total - amounts.iter().copied().sum());
    amounts
}

/// Splits each amount into interest on the outstanding balance and principal.
/// `amounts` must sum to at least `principal`.
pub fn split_interest(principal: Money, amounts: &[Money]) -> Vec<Components> {
    let rate = solve_monthly_rate(principal, amounts);
    let mut principal_left = principal;
    let mut interest_left = amounts.iter().copied().sum::<Money>() - principal;
    let split_amount = |&amount: &Money| {
        // The bounds stop rounding drift from making a part negative, and make the last
        // installment clear both balances.
        let interest = Money::round_half_up(principal_left * rate)
            .min(amount)
            .max(amount - principal_left)
            .min(interest_left);
        interest_left -= interest;
        principal_left -= amount - interest;
        Components {
            fee: Money::ZERO,
            interest,
            principal: amount - interest,
        }
    };
    amounts.iter().map(split_amount).collect()
}

/// The value today of `amounts`, the first of which is paid in one month.
pub fn calculate_present_value(amounts: &[Money], monthly_rate: Decimal) -> Decimal {
    let growth = Decimal::ONE + monthly_rate;
    amounts.iter().rev().fold(Decimal::ZERO, |value, amount| {
        (value + amount.to_decimal()) / growth
    })
}

/// The unrounded monthly rate at which `amounts` have `present_value`.
pub fn solve_monthly_rate(present_value: Money, amounts: &[Money]) -> Decimal {
    if !present_value.is_positive() || amounts.iter().copied().sum::<Money>() <= present_value {
        return Decimal::ZERO;
    }
    let mut discount_factor = estimate_discount_factor(present_value, amounts);
    for _ in 0..MAX_SOLVER_ITERATIONS {
        let (mut value, mut slope) = (Decimal::ZERO, Decimal::ZERO);
        for amount in amounts.iter().rev() {
            value += amount.to_decimal();
            slope = slope * discount_factor + value;
            value *= discount_factor;
        }
        let step = (value - present_value.to_decimal()) / slope;
        discount_factor -= step;
        if step.abs() < SOLVER_STEP_TOLERANCE {
            break;
        }
    }
    Decimal::ONE / discount_factor - Decimal::ONE
}

/// Runs the same iteration in binary fixed point, whose products need no rescaling. The decimal
/// solver then takes one step and not about seven, which matters to a preview of 24 terms.
///
/// Present value is a convex, increasing polynomial of the discount factor, so Newton's method
/// converges from 1. Amounts of up to 10 integer digits keep every product within `i128`.
fn estimate_discount_factor(present_value: Money, amounts: &[Money]) -> Decimal {
    const FRACTION_BITS: u32 = 40;
    const ONE: i128 = 1 << FRACTION_BITS;
    let to_fixed_point = |amount: Money| (amount * Decimal::ONE_HUNDRED).as_i128() << FRACTION_BITS;
    let target = to_fixed_point(present_value);
    let coefficients: Vec<_> = amounts.iter().rev().copied().map(to_fixed_point).collect();

    let mut discount_factor = ONE;
    for _ in 0..MAX_SOLVER_ITERATIONS {
        let (mut value, mut slope) = (0, 0);
        for coefficient in &coefficients {
            value += coefficient;
            slope = ((slope * discount_factor) >> FRACTION_BITS) + value;
            value = (value * discount_factor) >> FRACTION_BITS;
        }
        let step = ((value - target) << FRACTION_BITS) / slope;
        if step <= 0 {
            break;
        }
        discount_factor -= step;
    }
    Decimal::from(discount_factor) / Decimal::from(ONE)
}

pub fn convert_to_yearly_rate(monthly_rate: Decimal) -> Rate {
    Rate::round_half_up((Decimal::ONE + monthly_rate).powu(12) - Decimal::ONE)
}

#[cfg(test)]
mod tests {
    use super::*;

    /// The worked example in appendix J of US Regulation Z.
    #[test]
    fn solves_published_rate_example() {
        let mut amounts = vec![Money::from_pesos(230); 23];
        amounts.push(Money::from_pesos(280));
        let monthly_rate = solve_monthly_rate(Money::from_pesos(5_000), &amounts);
        assert_eq!(
            Rate::round_half_up(monthly_rate * dec!(12)),
            Rate::from_basis_points(1050)
        );
    }

    #[test]
    fn estimate_is_within_the_solver_tolerance_at_both_extremes() {
        for (pesos, installment_pesos) in [(1_000, 110), (999_999_999, 110_666_666)] {
            let present_value = Money::from_pesos(pesos);
            let amounts = [Money::from_pesos(installment_pesos); 24];
            let exact = Decimal::ONE / (Decimal::ONE + solve_monthly_rate(present_value, &amounts));
            let error = estimate_discount_factor(present_value, &amounts) - exact;
            assert!(error.abs() < SOLVER_STEP_TOLERANCE, "{error}");
        }
    }

    #[test]
    fn compounds_monthly_rate_over_twelve_months() {
        assert_eq!(
            convert_to_yearly_rate(dec!(0.01)),
            Rate::from_basis_points(1268)
        );
    }
}
