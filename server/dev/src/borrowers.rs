//! Creates an approved borrower without the application form.

use gaan_server::{
    AppState,
    auth::{Pin, create_session, find_or_create_user, hash_new_pin, store_pin_hash},
    borrower::{BorrowerTransaction, open_credit_account},
    domain::{identifier::mask_identifier, money::Money, phone::MobileNumber, pricing::Grade},
    http::{ApiError, ApiResult},
    kyc::hash_id_number,
    ledger::{Account, EntryKind, JournalEntry},
    payout_account::{Institution, PayoutAccountInput, insert_payout_account},
};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use tokio::sync::OnceCell;
use uuid::Uuid;

use crate::DevState;

pub const TEST_PIN: &str = "246810";
pub const QUEZON_CITY_CODE: &str = "1381300000";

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
    /// A PhilSys card number, as 16 digits. Random if absent.
    pub id_number: Option<String>,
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
            id_number: None,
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
    pub id_number: String,
    pub payout_account_id: Uuid,
}

pub fn generate_phone() -> String {
    format!(
        "+6391{}{:07}",
        rand::random_range(5..=9),
        rand::random_range(0..10_000_000)
    )
}

pub fn generate_id_number() -> String {
    format!("{:016}", rand::random_range(0..10_u64.pow(16)))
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
    let id_number = options.id_number.unwrap_or_else(generate_id_number);
    insert_profile(&mut transaction, app, user_id, &id_number, options.grade).await?;
    let ewallet = PayoutAccountInput {
        institution: Institution::Gcash,
        account_number: phone.as_str().to_owned(),
    };
    let payout_account =
        insert_payout_account(&mut *transaction, app, user_id, &ewallet.validate()?).await?;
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
        id_number,
        payout_account_id: payout_account.id,
    })
}

async fn insert_profile(
    connection: &mut PgConnection,
    app: &AppState,
    user_id: Uuid,
    id_number: &str,
    grade: Grade,
) -> ApiResult<()> {
    sqlx::query(
        "INSERT INTO profiles (user_id, locality_code, id_number_encrypted, id_number_hash,
             id_number_masked, grade, submitted_at, decided_at, birth_date, citizenship, id_type,
             monthly_income, income_source, employer, latitude, longitude, score_factors, reasons, is_approved)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $7, '1994-03-18', 'filipino', 'philsys',
             30000, 'employed', 'Liwayway Foods', 14.68, 121.04, '{}', '{}', true)",
    )
    .bind(user_id)
    .bind(QUEZON_CITY_CODE)
    .bind(app.secrets.encrypt_text(id_number)?)
    .bind(hash_id_number(&app.secrets, id_number))
    .bind(mask_identifier(id_number))
    .bind(grade)
    .bind(app.now())
    .execute(connection)
    .await?;
    Ok(())
}
