//! Invented stores. The first deal is the 0% deal of the worked example.

use chrono::NaiveDate;
use gaan_server::{
    domain::{calendar::add_months, money::Money, rate::Rate},
    store::{
        DealInput,
        StoreCategory::{self, Appliances, Bikes, Computers, Cooling, Furniture, Gadgets, Other},
        StoreInput, save_deal, save_store,
    },
};

use crate::DevState;

pub const ZERO_INTEREST_STORE_NAME: &str = "Tahanan Appliances";
const DEAL_LIFETIME_MONTHS: u32 = 10 * 12;

#[derive(PartialEq)]
enum Channel {
    InStore,
    Online,
    Both,
}

/// Monthly rate in basis points, down payment in percent, terms, and the price range in pesos.
struct SampleDeal(u32, u32, &'static [i32], u32, u32);

const SHORT_TERMS: &[i32] = &[3, 6, 9, 12];
const LONG_TERMS: &[i32] = &[3, 6, 9, 12, 15, 18, 24];

#[rustfmt::skip]
const STORES: &[(&str, StoreCategory, Channel, &[SampleDeal])] = &[
    (ZERO_INTEREST_STORE_NAME, Appliances, Channel::InStore, &[
        SampleDeal(0, 0, SHORT_TERMS, 3_000, 60_000),
        SampleDeal(299, 20, LONG_TERMS, 2_000, 150_000),
    ]),
    ("Sinag Mobile", Gadgets, Channel::Both, &[
        SampleDeal(0, 0, SHORT_TERMS, 5_000, 40_000),
        SampleDeal(349, 10, LONG_TERMS, 3_000, 100_000),
    ]),
    ("Dunong Computers", Computers, Channel::Online, &[
        SampleDeal(0, 20, &[6, 12], 15_000, 90_000),
        SampleDeal(249, 0, LONG_TERMS, 8_000, 150_000),
    ]),
    ("Narra Living", Furniture, Channel::InStore, &[SampleDeal(199, 10, LONG_TERMS, 4_000, 120_000)]),
    ("Padyak Cycles", Bikes, Channel::InStore, &[SampleDeal(299, 15, LONG_TERMS, 5_000, 80_000)]),
    ("Amihan Cooling", Cooling, Channel::InStore, &[SampleDeal(199, 0, LONG_TERMS, 6_000, 90_000)]),
    ("Kislap Gadget Hub", Gadgets, Channel::Online, &[SampleDeal(399, 0, SHORT_TERMS, 2_000, 50_000)]),
    ("Niño's Kitchen & Home", Appliances, Channel::Both, &[SampleDeal(249, 10, SHORT_TERMS, 2_000, 45_000)]),
    ("Himbing Beds", Furniture, Channel::Both, &[
        SampleDeal(0, 30, &[6], 8_000, 50_000),
        SampleDeal(279, 0, LONG_TERMS, 4_000, 70_000),
    ]),
    ("Arangkada E-Bikes", Bikes, Channel::InStore, &[SampleDeal(349, 20, &[12, 18, 24], 20_000, 150_000)]),
    ("Tipa PC Works", Computers, Channel::InStore, &[SampleDeal(449, 0, LONG_TERMS, 5_000, 100_000)]),
    ("Himig Music Store", Other, Channel::InStore, &[SampleDeal(690, 0, LONG_TERMS, 1_500, 60_000)]),
];

pub async fn seed_stores(state: &DevState) -> anyhow::Result<()> {
    let valid_until = add_months(state.app.today(), DEAL_LIFETIME_MONTHS);
    let mut transaction = state.app.pool.begin().await?;
    for (index, (name, category, channel, deals)) in STORES.iter().enumerate() {
        let store = StoreInput {
            name: (*name).to_owned(),
            category: *category,
            is_in_store: *channel != Channel::Online,
            checkout_url: (*channel != Channel::InStore)
                .then(|| format!("https://store-{index}.example/checkout")),
            payout_institution: "bpi".to_owned(),
            payout_account_name: (*name).to_owned(),
            payout_account_number: format!("99000000{index:02}"),
        };
        let store_id = save_store(&mut *transaction, &state.app.secrets, &store).await?;
        for deal in *deals {
            save_deal(&mut *transaction, store_id, &deal.to_input(valid_until)).await?;
        }
    }
    Ok(transaction.commit().await?)
}

impl SampleDeal {
    fn to_input(&self, valid_until: NaiveDate) -> DealInput {
        let Self(rate_basis_points, down_payment_percent, terms, min_pesos, max_pesos) = *self;
        DealInput {
            monthly_rate: Rate::from_basis_points(rate_basis_points),
            down_payment_rate: Rate::from_basis_points(down_payment_percent * 100),
            terms: terms.to_vec(),
            min_amount: Money::from_pesos(min_pesos),
            max_amount: Money::from_pesos(max_pesos),
            valid_until,
        }
    }
}
