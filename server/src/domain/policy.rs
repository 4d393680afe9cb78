//! The figures of the lending policy.

use chrono::TimeDelta;
use rust_decimal::{Decimal, dec};

use super::{money::Money, rate::Rate};

// Eligibility and limit
pub const MIN_AGE_YEARS: u32 = 18;
pub const MIN_AUTOMATIC_INCOME: Money = Money::from_pesos(8_000);
pub const MAX_AUTOMATIC_INCOME: Money = Money::from_pesos(150_000);
pub const LIMIT_INCOME_MULTIPLE_A: Decimal = dec!(1.5);
pub const LIMIT_INCOME_MULTIPLE_B: Decimal = dec!(1.0);
pub const LIMIT_INCOME_MULTIPLE_C: Decimal = dec!(0.5);
pub const CREDIT_LIMIT_STEP: Money = Money::from_pesos(500);
pub const MAX_CREDIT_LIMIT: Money = Money::from_pesos(150_000);
pub const SECURITY_HOLD: TimeDelta = TimeDelta::hours(24);

// Scorecard
pub const SCORE_HIGH_INCOME: Money = Money::from_pesos(30_000);
pub const SCORE_MIDDLE_INCOME: Money = Money::from_pesos(15_000);
pub const SCORE_MIN_PRIME_AGE: u32 = 25;
pub const SCORE_MAX_PRIME_AGE: u32 = 60;
pub const SCORE_GRADE_A_POINTS: u32 = 5;
pub const SCORE_GRADE_B_POINTS: u32 = 3;

// Pricing
pub const MAX_MONTHLY_RATE: Rate = Rate::from_basis_points(690);
pub const CASH_BASE_RATE: Rate = MAX_MONTHLY_RATE;
pub const RATE_DISCOUNT_PER_TIER: Decimal = dec!(0.10);
pub const MAX_TERM_MONTHS: u32 = 24;
pub const MIN_AMOUNT_FINANCED: Money = Money::from_pesos(1_000);
pub const MIN_FEE_SHARE: Decimal = dec!(0.10);
pub const MIN_FEE_FIXED_PART: Money = Money::from_pesos(690);
pub const FEE_SHARE_A: Decimal = dec!(0.10);
pub const FEE_SHARE_B: Decimal = dec!(0.12);
pub const FEE_SHARE_C: Decimal = dec!(0.14);
pub const MAX_FEE_SHARE_OF_PROCEEDS: Decimal = dec!(0.166);
pub const QUOTE_LIFETIME: TimeDelta = TimeDelta::minutes(30);

// Small loans (SEC Memorandum Circular 14 s.2025)
pub const SMALL_LOAN_MAX_AMOUNT: Money = Money::from_pesos(10_000);
pub const SMALL_LOAN_MAX_TERM_MONTHS: u32 = 4;
pub const SMALL_LOAN_MAX_NOMINAL_RATE: Decimal = dec!(0.06);
pub const SMALL_LOAN_MAX_EFFECTIVE_RATE: Decimal = dec!(0.12);

// Store purchases
pub const STORE_REQUEST_LIFETIME: TimeDelta = TimeDelta::minutes(30);
pub const HANDOVER_DEADLINE: TimeDelta = TimeDelta::days(7);
pub const STORE_RETURN_DAYS: i64 = 30;

// Disbursements
/// InstaPay's limit.
pub const MAX_INSTANT_TRANSFER: Money = Money::from_pesos(50_000);

// Credit line
pub const MAX_CREDIT_PURCHASE: Money = Money::from_pesos(50_000);
pub const CREDIT_BILL_DUE_DAY: u32 = 15;

// Payments
pub const DUE_SOON_DAYS: i64 = 7;
pub const PAYMENT_LIFETIME: TimeDelta = TimeDelta::hours(24);
pub const MAX_GATEWAY_PAYMENT: Money = Money::from_pesos(500_000);
pub const PAYOFF_THRESHOLD_SHARE: Decimal = dec!(0.95);
pub const COOLING_OFF_DAYS: i64 = 15;
pub const REPEAT_COOLING_OFF_DAYS: i64 = 3;
pub const REPEAT_COOLING_OFF_MONTHS: u32 = 12;
pub const DAYS_PER_INTEREST_MONTH: Decimal = dec!(30);
pub const AUTO_PAY_HOUR: u32 = 8;

// Rewards
pub const CASHBACK_SHARE: Decimal = dec!(0.01);
pub const STEPS_PER_TIER: i32 = 3;
pub const MAX_TIER: i16 = 5;

// Reminders
pub const REMINDER_DAYS_BEFORE: [i64; 3] = [3, 1, 0];
pub const OVERDUE_REMINDER_DAYS: i64 = 7;
pub const REMINDER_START_HOUR: u32 = 8;
pub const REMINDER_END_HOUR: u32 = 20;

// Flexi
pub const FLEXI_INTERVAL_MONTHS: u32 = 3;
pub const FLEXI_MAX_MOVE_DAYS: u32 = 15;
pub const FLEXI_MOVE_FEE_PER_DAY: Decimal = dec!(0.001);
pub const FLEXI_EXTENSION_FEE_SHARE: Decimal = dec!(0.01);

// Deletion
pub const ERASURE_DELAY_DAYS: i64 = 30;
pub const RECORD_RETENTION_MONTHS: u32 = 5 * 12;
