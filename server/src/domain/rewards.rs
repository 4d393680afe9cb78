//! The streak and the tier, which follow from a borrower's installments in date order.

use chrono::NaiveDate;

use super::policy::{MAX_TIER, STEPS_PER_TIER};

/// Sorts by date. Within a date a reset comes first, because it happens at midnight.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct RewardEvent {
    pub date: NaiveDate,
    /// True adds a streak step. False resets the streak.
    pub is_on_time: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Standing {
    pub tier: i16,
    pub on_time_streak: i32,
}

impl Standing {
    pub fn apply_event(self, is_on_time: bool) -> Self {
        if !is_on_time {
            return Self {
                on_time_streak: 0,
                ..self
            };
        }
        let on_time_streak = self.on_time_streak + 1;
        let earns_tier = on_time_streak % STEPS_PER_TIER == 0;
        Self {
            tier: (self.tier + i16::from(earns_tier)).min(MAX_TIER),
            on_time_streak,
        }
    }

    /// `outcomes` holds each event's `is_on_time`, in `RewardEvent` order.
    pub fn apply_events(self, outcomes: &[bool]) -> Self {
        outcomes.iter().copied().fold(self, Self::apply_event)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const OPENING: Standing = Standing {
        tier: 1,
        on_time_streak: 0,
    };

    #[test]
    fn raises_tier_every_third_step() {
        assert_eq!(
            OPENING.apply_events(&[true; 7]),
            Standing {
                tier: 3,
                on_time_streak: 7
            }
        );
    }

    #[test]
    fn stops_at_maximum_tier() {
        assert_eq!(OPENING.apply_events(&[true; 30]).tier, 5);
    }

    #[test]
    fn overdue_resets_streak_and_keeps_tier() {
        let outcomes = [true, true, true, true, false];
        assert_eq!(
            OPENING.apply_events(&outcomes),
            Standing {
                tier: 2,
                on_time_streak: 0
            }
        );
    }
}
