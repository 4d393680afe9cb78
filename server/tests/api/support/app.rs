use std::{net::SocketAddr, sync::Arc};

use chrono::{DateTime, TimeDelta, Utc};
use gaan_dev::{
    DevState,
    borrowers::{BorrowerOptions, TestBorrower, create_approved_borrower},
    database::prepare_database,
    fakes::Fakes,
    routes::build_dev_router,
};
use gaan_server::{
    AppState,
    domain::money::Money,
    jobs::{run_due_jobs, schedule_recurring_jobs},
    ledger::reconcile_ledger,
    live::start_relay,
};
use serde_json::json;
use tokio::net::TcpListener;
use tokio_util::{sync::CancellationToken, task::TaskTracker};

use super::{Client, database::TestDatabase};

const POOL_SIZE: u32 = 10;

/// Parses `2027-01-10 09:00` as Manila time.
pub fn parse_manila_time(text: &str) -> DateTime<Utc> {
    DateTime::parse_from_str(&format!("{text} +0800"), "%Y-%m-%d %H:%M %z")
        .unwrap()
        .to_utc()
}

pub fn parse_money(text: &str) -> Money {
    text.parse().unwrap()
}

/// A server on a loopback port, with its clock at 2027-01-10 09:00 in Manila. Jobs run and gateway
/// transactions settle only when the test asks.
pub struct TestApp {
    pub state: AppState,
    pub dev: DevState,
    pub address: SocketAddr,
    pub anonymous: Client,
    database: Arc<TestDatabase>,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_on_database(TestDatabase::generate()).await
    }

    /// Creates `database` if it does not exist, and applies the pending migrations.
    pub async fn start_on_database(database: TestDatabase) -> Self {
        let pool = prepare_database(&database.url, POOL_SIZE).await.unwrap();
        let fakes = Fakes::load(pool.clone()).await.unwrap();
        fakes
            .clock
            .set_time(parse_manila_time("2027-01-10 09:00"))
            .await
            .unwrap();
        Self::serve(DevState::new(pool, fakes).unwrap(), database.into()).await
    }

    /// A second server on the same database and fakes.
    pub async fn start_replica(&self) -> Self {
        let pool = prepare_database(&self.database.url, POOL_SIZE)
            .await
            .unwrap();
        Self::serve(
            DevState::new(pool, self.dev.fakes.clone()).unwrap(),
            self.database.clone(),
        )
        .await
    }

    async fn serve(dev: DevState, database: Arc<TestDatabase>) -> Self {
        schedule_recurring_jobs(&dev.app).await.unwrap();
        start_relay(&dev.app, &TaskTracker::new(), &CancellationToken::new())
            .await
            .unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        let service = build_dev_router(&dev).into_make_service_with_connect_info::<SocketAddr>();
        tokio::spawn(axum::serve(listener, service).into_future());
        Self {
            state: dev.app.clone(),
            dev,
            address,
            anonymous: Client::new(address),
            database,
        }
    }

    pub fn get_database_url(&self) -> &str {
        &self.database.url
    }

    pub fn create_client(&self, token: &str) -> Client {
        self.anonymous.with_token(token)
    }

    /// An approved tier 1, grade A borrower with a ₱45,000 limit.
    pub async fn create_borrower(&self, wallet_balance: &str) -> (TestBorrower, Client) {
        let wallet_balance = parse_money(wallet_balance);
        self.create_borrower_with(BorrowerOptions {
            wallet_balance,
            ..BorrowerOptions::default()
        })
        .await
    }

    pub async fn create_borrower_with(&self, options: BorrowerOptions) -> (TestBorrower, Client) {
        let borrower = create_approved_borrower(&self.dev, options).await.unwrap();
        let client = self.create_client(&borrower.token);
        (borrower, client)
    }

    pub fn read_latest_code(&self) -> String {
        self.dev.fakes.sms.list_messages()[0].body[..6].to_owned()
    }

    pub async fn sign_in(&self, phone: &str) -> Client {
        self.anonymous
            .post("/auth/code", json!({ "phone": phone }))
            .await
            .expect_success();
        let request = json!({ "phone": phone, "code": self.read_latest_code() });
        let response = self
            .anonymous
            .post("/auth/verify", request)
            .await
            .expect_success();
        self.create_client(response["token"].as_str().unwrap())
    }

    /// Moves the clock without running jobs.
    pub async fn set_time(&self, manila_time: &str) {
        self.dev
            .fakes
            .clock
            .set_time(parse_manila_time(manila_time))
            .await
            .unwrap();
    }

    pub async fn advance_time(&self, duration: TimeDelta) {
        self.dev
            .fakes
            .clock
            .set_time(self.state.now() + duration)
            .await
            .unwrap();
    }

    pub async fn run_jobs(&self) {
        run_due_jobs(&self.state).await.unwrap();
    }

    pub async fn assert_reconciled(&self) {
        assert_eq!(reconcile_ledger(&self.state.pool).await.unwrap(), []);
    }
}
