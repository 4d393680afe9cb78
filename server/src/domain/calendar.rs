//! Date arithmetic on the business calendar: Asia/Manila, which has no daylight saving time.

use chrono::{DateTime, Datelike, Days, Months, NaiveDate, NaiveTime, TimeDelta, Utc};

const UTC_OFFSET: TimeDelta = TimeDelta::hours(8);

pub fn to_business_date(instant: DateTime<Utc>) -> NaiveDate {
    (instant + UTC_OFFSET).date_naive()
}

/// Returns the instant at which `hour` begins on `date` in Manila.
pub fn to_instant(date: NaiveDate, hour: u32) -> DateTime<Utc> {
    date.and_time(NaiveTime::MIN).and_utc() + TimeDelta::hours(hour.into()) - UTC_OFFSET
}

/// Returns the last second of `date` in Manila.
pub fn to_end_of_day(date: NaiveDate) -> DateTime<Utc> {
    to_instant(date, 24) - TimeDelta::seconds(1)
}

/// Clamps to the month's end. Add to the anchor date: repeated single steps drift.
pub fn add_months(date: NaiveDate, month_count: u32) -> NaiveDate {
    date + Months::new(month_count)
}

pub fn subtract_months(date: NaiveDate, month_count: u32) -> NaiveDate {
    date - Months::new(month_count)
}

pub fn add_days(date: NaiveDate, day_count: i64) -> NaiveDate {
    date + TimeDelta::days(day_count)
}

pub fn count_days(start_date: NaiveDate, end_date: NaiveDate) -> i64 {
    (end_date - start_date).num_days()
}

pub fn to_month_start(date: NaiveDate) -> NaiveDate {
    date - Days::new(date.day0().into())
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::domain::test_support::{parse_date, parse_instant};

    #[test]
    fn business_date_changes_at_midnight_in_manila() {
        assert_eq!(
            to_business_date(parse_instant("2027-02-28T15:59:59Z")),
            parse_date("2027-02-28")
        );
        assert_eq!(
            to_business_date(parse_instant("2027-02-28T16:00:00Z")),
            parse_date("2027-03-01")
        );
    }

    #[test]
    fn converts_manila_hour_to_instant() {
        assert_eq!(
            to_instant(parse_date("2027-01-10"), 8),
            parse_instant("2027-01-10T00:00:00Z")
        );
    }

    #[test]
    fn clamps_added_months_to_month_end() {
        let dates = [1, 2, 3].map(|count| add_months(parse_date("2027-01-31"), count));
        assert_eq!(
            dates,
            ["2027-02-28", "2027-03-31", "2027-04-30"].map(parse_date)
        );
    }
}
