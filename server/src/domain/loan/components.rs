use std::{
    iter::Sum,
    ops::{Add, Sub},
};

use crate::domain::money::Money;

/// The parts of an installment, in the order that a payment covers them.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "record", no_pg_array)]
pub struct Components {
    pub fee: Money,
    pub interest: Money,
    pub principal: Money,
}

impl Components {
    pub fn from_principal(principal: Money) -> Self {
        Self {
            principal,
            ..Self::default()
        }
    }

    pub fn total(self) -> Money {
        self.charges() + self.principal
    }

    pub fn charges(self) -> Money {
        self.fee + self.interest
    }

    /// Covers fee, interest and then principal from `funds`. Returns the covered parts.
    pub fn cover_from(self, funds: &mut Money) -> Self {
        Self {
            fee: funds.take_up_to(self.fee),
            interest: funds.take_up_to(self.interest),
            principal: funds.take_up_to(self.principal),
        }
    }
}

impl Add for Components {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        Self {
            fee: self.fee + other.fee,
            interest: self.interest + other.interest,
            principal: self.principal + other.principal,
        }
    }
}

impl Sub for Components {
    type Output = Self;

    fn sub(self, other: Self) -> Self {
        Self {
            fee: self.fee - other.fee,
            interest: self.interest - other.interest,
            principal: self.principal - other.principal,
        }
    }
}

impl Sum for Components {
    fn sum<I: Iterator<Item = Self>>(parts: I) -> Self {
        parts.fold(Self::default(), Add::add)
    }
}
