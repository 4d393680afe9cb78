//! The days and hours on which an unpaid installment is reminded.

use chrono::{DateTime, NaiveDate, Utc};

use super::{
    calendar::{add_days, to_business_date, to_instant},
    policy::{OVERDUE_REMINDER_DAYS, REMINDER_DAYS_BEFORE, REMINDER_END_HOUR, REMINDER_START_HOUR},
};

/// In ascending order.
pub fn list_reminder_dates(due_date: NaiveDate) -> impl Iterator<Item = NaiveDate> {
    REMINDER_DAYS_BEFORE
        .into_iter()
        .map(|day_count| -day_count)
        .chain(1..=OVERDUE_REMINDER_DAYS)
        .map(move |offset| add_days(due_date, offset))
}

/// The one reminder that is current on `today`. It replaces any earlier one that was missed.
pub fn find_latest_reminder_date(due_date: NaiveDate, today: NaiveDate) -> Option<NaiveDate> {
    list_reminder_dates(due_date)
        .filter(|&date| date <= today)
        .last()
}

pub fn is_within_reminder_hours(now: DateTime<Utc>) -> bool {
    let today = to_business_date(now);
    (to_instant(today, REMINDER_START_HOUR)..to_instant(today, REMINDER_END_HOUR)).contains(&now)
}

#[cfg(test)]
mod tests {
    use chrono::Datelike;

    use super::*;
    use crate::domain::test_support::{parse_date, parse_instant};

    #[test]
    fn reminds_three_times_before_and_seven_times_after() {
        let days: Vec<_> = list_reminder_dates(parse_date("2027-02-10"))
            .map(|date| date.day())
            .collect();
        assert_eq!(days, [7, 9, 10, 11, 12, 13, 14, 15, 16, 17]);
    }

    #[test]
    fn has_no_reminder_four_days_ahead() {
        assert_eq!(
            find_latest_reminder_date(parse_date("2027-02-10"), parse_date("2027-02-06")),
            None
        );
    }

    #[test]
    fn reminder_hours_run_from_8_to_20_in_manila() {
        let times = [
            "2027-02-09T23:59:59Z",
            "2027-02-10T00:00:00Z",
            "2027-02-10T11:59:59Z",
            "2027-02-10T12:00:00Z",
        ];
        assert_eq!(
            times.map(parse_instant).map(is_within_reminder_hours),
            [false, true, true, false]
        );
    }
}
