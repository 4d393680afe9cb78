use serde::{Deserialize, Serialize};
use strum::{EnumIter, IntoStaticStr};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InstitutionKind {
    Bank,
    /// Its account number is a mobile number.
    Ewallet,
}

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
    EnumIter,
    IntoStaticStr,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum Institution {
    Gcash,
    Maya,
    Shopeepay,
    Grabpay,
    CoinsPh,
    Palawanpay,
    Bdo,
    Bpi,
    Metrobank,
    Landbank,
    Pnb,
    Unionbank,
    SecurityBank,
    Rcbc,
    Chinabank,
    Eastwest,
    Psbank,
    Aub,
    Cimb,
    Gotyme,
    Maribank,
    Tonik,
}

impl Institution {
    /// The id that the API and the gateway use, such as `gcash`.
    pub fn as_str(self) -> &'static str {
        self.into()
    }

    pub fn get_name(self) -> &'static str {
        self.describe().0
    }

    pub fn get_kind(self) -> InstitutionKind {
        self.describe().1
    }

    fn describe(self) -> (&'static str, InstitutionKind) {
        use InstitutionKind::{Bank, Ewallet};
        match self {
            Self::Gcash => ("GCash", Ewallet),
            Self::Maya => ("Maya", Ewallet),
            Self::Shopeepay => ("ShopeePay", Ewallet),
            Self::Grabpay => ("GrabPay", Ewallet),
            Self::CoinsPh => ("Coins.ph", Ewallet),
            Self::Palawanpay => ("PalawanPay", Ewallet),
            Self::Bdo => ("BDO", Bank),
            Self::Bpi => ("BPI", Bank),
            Self::Metrobank => ("Metrobank", Bank),
            Self::Landbank => ("Landbank", Bank),
            Self::Pnb => ("PNB", Bank),
            Self::Unionbank => ("UnionBank", Bank),
            Self::SecurityBank => ("Security Bank", Bank),
            Self::Rcbc => ("RCBC", Bank),
            Self::Chinabank => ("Chinabank", Bank),
            Self::Eastwest => ("EastWest", Bank),
            Self::Psbank => ("PSBank", Bank),
            Self::Aub => ("AUB", Bank),
            Self::Cimb => ("CIMB", Bank),
            Self::Gotyme => ("GoTyme", Bank),
            Self::Maribank => ("MariBank", Bank),
            Self::Tonik => ("Tonik", Bank),
        }
    }
}
