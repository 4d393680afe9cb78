//! Creates an approved borrower without the application form.

use gaan_server::{
    auth::{Pin, create_session, find_or_create_user, hash_new_pin, store_pin_hash},
    borrower::{BorrowerTransaction, open_credit_account},
    domain::{money::Money, phone::MobileNumber, pricing::Grade},
    http::{ApiError, ApiResult},
    ledger::{Account, EntryKind, JournalEntry},
};
use serde::{Deserialize, Serialize};
use tokio::sync::OnceCell;
use uuid::Uuid;

use crate::DevState;

pub const TEST_PIN: &str = "246810";

/// Hashed once, so that creating many borrowers is fast.
static TEST_PIN_HASH: OnceCell<String> = OnceCell::const_new();

#[derive(Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct BorrowerOptions {
    pub credit_limit: Money,
    pub wallet_balance: Money,
    pub tier: i16,
    pub grade: Grade,
    pub full_name: String,
    /// Random if absent.
    pub phone: Option<String>,
}

impl Default for BorrowerOptions {
    fn default() -> Self {
        Self {
            credit_limit: Money::from_pesos(45_000),
            wallet_balance: Money::ZERO,
            tier: 1,
            grade: Grade::A,
            full_name: "Maria Santos".to_owned(),
            phone: None,
        }
    }
}

#[derive(Clone, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct TestBorrower {
    pub user_id: Uuid,
    pub phone: String,
    pub token: String,
    pub pin: &'static str,
}

pub fn generate_phone() -> String {
    format!(
        "+6391{}{:07}",
        rand::random_range(5..=9),
        rand::random_range(0..10_000_000)
    )
}

pub async fn create_approved_borrower(
    state: &DevState,
    options: BorrowerOptions,
) -> ApiResult<TestBorrower> {
    let app = &state.app;
    let phone = MobileNumber::parse(&options.phone.unwrap_or_else(generate_phone))
        .map_err(ApiError::internal)?;
    let pin = Pin(TEST_PIN.to_owned());
    let pin_hash = TEST_PIN_HASH
        .get_or_try_init(|| hash_new_pin(app, "pin", &pin))
        .await?;

    let mut transaction = app.pool.begin().await?;
    let user_id = find_or_create_user(&mut *transaction, &phone, app.now()).await?;
    sqlx::query("UPDATE users SET full_name = $2, kyc_status = 'approved' WHERE id = $1")
        .bind(user_id)
        .bind(&options.full_name)
        .execute(&mut *transaction)
        .await?;
    store_pin_hash(&mut *transaction, user_id, pin_hash).await?;
    open_credit_account(
        &mut *transaction,
        user_id,
        options.credit_limit,
        options.grade,
        options.tier,
        app.now(),
    )
    .await?;
    transaction.commit().await?;

    let mut transaction = BorrowerTransaction::begin(app, user_id).await?;
    transaction.record_entry(&JournalEntry::new(EntryKind::CashIn).post(
        Account::Gateway,
        Account::Wallet,
        options.wallet_balance,
    ));
    transaction.commit().await?;

    let token = create_session(app, user_id).await?;
    Ok(TestBorrower {
        user_id,
        phone: phone.as_str().to_owned(),
        token,
        pin: TEST_PIN,
    })
}
