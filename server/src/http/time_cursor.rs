use std::{fmt, str::FromStr};

use chrono::{DateTime, Utc};
use uuid::Uuid;

/// The position of a row in a list that is ordered by a time, then by id.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct TimeCursor {
    pub time: DateTime<Utc>,
    pub id: Uuid,
}

impl TimeCursor {
    pub const EARLIEST: Self = Self {
        time: DateTime::UNIX_EPOCH,
        id: Uuid::nil(),
    };
    pub const LATEST: Self = Self {
        time: DateTime::<Utc>::MAX_UTC,
        id: Uuid::max(),
    };
}

impl fmt::Display for TimeCursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}_{}", self.time.timestamp_micros(), self.id)
    }
}

impl FromStr for TimeCursor {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let (micros, id) = text.split_once('_').unwrap_or_default();
        let time = DateTime::from_timestamp_micros(micros.parse()?)
            .filter(|&time| time >= Self::EARLIEST.time)
            .ok_or_else(|| anyhow::anyhow!("cursor time {micros} is out of range"))?;
        let id = id.parse()?;
        Ok(Self { time, id })
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parses_its_own_text() {
        let cursor = TimeCursor {
            time: DateTime::from_timestamp_micros(1_799_000_000_000_001).unwrap(),
            id: Uuid::new_v4(),
        };
        assert_eq!(cursor.to_string().parse::<TimeCursor>().unwrap(), cursor);
    }

    #[test]
    fn rejects_time_that_postgres_cannot_store() {
        let text = format!("-8000000000000000000_{}", Uuid::nil());
        assert!(text.parse::<TimeCursor>().is_err());
    }
}
