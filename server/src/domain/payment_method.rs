//! The ways to pay, with each one's limits and posting time.

use std::ops::RangeInclusive;

use serde::{Deserialize, Serialize};
use strum::{IntoStaticStr, VariantArray};
use utoipa::ToSchema;

use super::{money::Money, policy::MAX_GATEWAY_PAYMENT};

/// In display order.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    Serialize,
    Deserialize,
    ToSchema,
    IntoStaticStr,
    VariantArray,
    sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum PaymentMethod {
    Wallet,
    Gcash,
    Maya,
    Shopeepay,
    Grabpay,
    Palawanpay,
    CoinsPh,
    Bpi,
    Unionbank,
    Bdo,
    Metrobank,
    Rcbc,
    SecurityBank,
    Pnb,
    Landbank,
    SevenEleven,
    Ecpay,
    CebuanaLhuillier,
    Lbc,
    BayadCenter,
    MLhuillier,
    PalawanExpress,
    SmBillsPayment,
    Robinsons,
    Ussc,
    Touchpay,
    QrPh,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PaymentMethodGroup {
    Wallet,
    Ewallet,
    Bank,
    Counter,
    Qr,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PostingTime {
    Instant,
    /// The next day from a branch that is offline.
    Minutes,
    ThreeBankingDays,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentMethodDetails {
    pub id: PaymentMethod,
    pub name: &'static str,
    pub group: PaymentMethodGroup,
    pub posting_time: PostingTime,
    #[schema(required)]
    pub min_amount: Option<Money>,
    #[schema(required)]
    pub max_amount: Option<Money>,
}

impl PaymentMethod {
    pub fn get_details(self) -> PaymentMethodDetails {
        use PaymentMethodGroup::{Bank, Counter, Ewallet, Qr, Wallet};
        use PostingTime::{Instant, Minutes, ThreeBankingDays};

        let (name, group, posting_time, min_pesos, max_pesos) = match self {
            Self::Wallet => ("Gaan wallet", Wallet, Instant, None, None),
            Self::Gcash => ("GCash", Ewallet, Instant, None, None),
            Self::Maya => ("Maya", Ewallet, Instant, None, None),
            Self::Shopeepay => ("ShopeePay", Ewallet, Instant, None, None),
            Self::Grabpay => ("GrabPay", Ewallet, Instant, None, None),
            Self::Palawanpay => ("PalawanPay", Ewallet, Instant, None, None),
            Self::CoinsPh => ("Coins.ph", Ewallet, Instant, None, None),
            Self::Bpi => ("BPI", Bank, Instant, None, None),
            Self::Unionbank => ("UnionBank", Bank, Instant, None, None),
            Self::Bdo => ("BDO", Bank, Instant, None, None),
            Self::Metrobank => ("Metrobank", Bank, ThreeBankingDays, None, None),
            Self::Rcbc => ("RCBC", Bank, ThreeBankingDays, None, None),
            Self::SecurityBank => ("Security Bank", Bank, ThreeBankingDays, None, None),
            Self::Pnb => ("PNB", Bank, ThreeBankingDays, None, None),
            Self::Landbank => ("Landbank", Bank, ThreeBankingDays, None, None),
            Self::SevenEleven => ("7-Eleven", Counter, Minutes, Some(50), Some(50_000)),
            Self::Ecpay => ("ECPay", Counter, Minutes, None, Some(50_000)),
            Self::CebuanaLhuillier => ("Cebuana Lhuillier", Counter, Minutes, None, Some(30_000)),
            Self::Lbc => ("LBC", Counter, Minutes, Some(50), None),
            Self::BayadCenter => ("Bayad Center", Counter, Minutes, None, None),
            Self::MLhuillier => ("M Lhuillier", Counter, Minutes, None, None),
            Self::PalawanExpress => ("Palawan Express", Counter, Minutes, None, None),
            Self::SmBillsPayment => ("SM Bills Payment", Counter, Minutes, None, None),
            Self::Robinsons => ("Robinsons", Counter, Minutes, None, None),
            Self::Ussc => ("USSC", Counter, Minutes, None, None),
            Self::Touchpay => ("TouchPay", Counter, Minutes, None, None),
            Self::QrPh => ("QR Ph", Qr, Instant, None, None),
        };
        PaymentMethodDetails {
            id: self,
            name,
            group,
            posting_time,
            min_amount: min_pesos.map(Money::from_pesos),
            max_amount: max_pesos.map(Money::from_pesos),
        }
    }

    /// The channel's own limits, within those of every gateway payment.
    pub fn get_amount_range(self) -> RangeInclusive<Money> {
        let details = self.get_details();
        let min_amount = details.min_amount.unwrap_or(Money::from_centavos(1));
        min_amount..=details.max_amount.unwrap_or(MAX_GATEWAY_PAYMENT)
    }
}

/// Returns every method, with `last_used` first.
pub fn list_payment_methods(last_used: Option<PaymentMethod>) -> Vec<PaymentMethodDetails> {
    let mut methods = PaymentMethod::VARIANTS.to_vec();
    methods.sort_by_key(|&method| Some(method) != last_used);
    methods
        .into_iter()
        .map(PaymentMethod::get_details)
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn gateway_channel_equals_api_id() {
        for &method in PaymentMethod::VARIANTS {
            assert_eq!(serde_json::json!(method), <&str>::from(method));
        }
    }
}
