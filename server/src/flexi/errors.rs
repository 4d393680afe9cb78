use chrono::{DateTime, NaiveDate, Utc};

use crate::{
    domain::{
        calendar::{to_business_date, to_instant},
        flexi::{FlexiBlock, check_flexi_allowed},
        loan::Loan,
    },
    http::ApiResult,
    loan::errors::{LOAN_ENDED, LOAN_NOT_DISBURSED},
};

crate::error_codes! {
    FLEXI_OVERDUE = (UNPROCESSABLE_ENTITY, "flexi_overdue", "Pay what is overdue to use Flexi");
    FLEXI_BILL_OPEN = (UNPROCESSABLE_ENTITY, "flexi_bill_open", "Flexi opens when this bill's month ends");
    FLEXI_USED_RECENTLY = (UNPROCESSABLE_ENTITY, "flexi_used_recently", "You can use Flexi once every 3 months on each loan");
    FLEXI_OPTION_UNAVAILABLE = (UNPROCESSABLE_ENTITY, "flexi_option_unavailable", "This loan doesn't have that Flexi option");
    FLEXI_LOAN_CHANGED = (CONFLICT, "flexi_loan_changed", "Your loan changed. Check the new figures and confirm again");
}

/// Fails with the reason, and with the time at which it ends if it has one.
pub(crate) fn check_availability(
    loan: &Loan,
    last_changed_at: Option<DateTime<Utc>>,
    today: NaiveDate,
) -> ApiResult<()> {
    check_flexi_allowed(loan, last_changed_at.map(to_business_date), today).map_err(|block| {
        let (code, available_date) = match block {
            FlexiBlock::Ended => (LOAN_ENDED, None),
            FlexiBlock::NotDisbursed => (LOAN_NOT_DISBURSED, None),
            FlexiBlock::Overdue => (FLEXI_OVERDUE, None),
            FlexiBlock::BillOpen { available_date } => (FLEXI_BILL_OPEN, Some(available_date)),
            FlexiBlock::UsedRecently { available_date } => {
                (FLEXI_USED_RECENTLY, Some(available_date))
            }
        };
        let mut error =
            code.with_detail(format!("Flexi is blocked on loan {}: {block:?}", loan.id));
        error.retry_at = available_date.map(|date| to_instant(date, 0));
        error
    })
}
