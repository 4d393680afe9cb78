//! When a borrower who asked for deletion is erased.

use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    calendar::{add_days, add_months},
    money::Money,
    policy::{ERASURE_DELAY_DAYS, RECORD_RETENTION_MONTHS},
};

/// What has to end before an erasure date exists.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErasureBlocker {
    OpenLoans,
    /// A payment, a credit purchase or a withdrawal has no outcome yet.
    PendingTransfers,
    /// The balance has yet to be returned to the payout account.
    WalletBalance,
}

#[derive(Default)]
pub struct AccountActivity {
    pub has_open_loans: bool,
    pub has_pending_transfers: bool,
    pub wallet_balance: Money,
    pub last_entry_date: Option<NaiveDate>,
}

pub fn calculate_erasure_date(
    request_date: NaiveDate,
    activity: &AccountActivity,
) -> Result<NaiveDate, ErasureBlocker> {
    if activity.has_open_loans {
        return Err(ErasureBlocker::OpenLoans);
    }
    if activity.has_pending_transfers {
        return Err(ErasureBlocker::PendingTransfers);
    }
    if activity.wallet_balance.is_positive() {
        return Err(ErasureBlocker::WalletBalance);
    }
    let earliest_date = add_days(request_date, ERASURE_DELAY_DAYS);
    let retention_end = activity
        .last_entry_date
        .map(|date| add_months(date, RECORD_RETENTION_MONTHS));
    Ok(retention_end.map_or(earliest_date, |date| date.max(earliest_date)))
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::domain::test_support::parse_date;

    fn calculate_date(last_entry_date: Option<&str>) -> String {
        let activity = AccountActivity {
            last_entry_date: last_entry_date.map(parse_date),
            ..AccountActivity::default()
        };
        calculate_erasure_date(parse_date("2027-01-10"), &activity)
            .unwrap()
            .to_string()
    }

    #[test]
    fn waits_thirty_days_without_transactions() {
        assert_eq!(calculate_date(None), "2027-02-09");
    }

    #[test]
    fn waits_five_years_after_last_entry() {
        assert_eq!(calculate_date(Some("2026-12-01")), "2031-12-01");
    }

    #[test]
    fn waits_thirty_days_when_retention_has_ended() {
        assert_eq!(calculate_date(Some("2020-01-01")), "2027-02-09");
    }
}
