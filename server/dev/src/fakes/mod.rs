//! Working stand-ins for the providers.

mod clock;
mod gateway;
mod messages;
mod storage;

use std::sync::Arc;

pub use clock::FakeClock;
use gaan_server::providers::Providers;
pub use gateway::{FakeGateway, GatewayBehavior, GatewayRecord};
pub use messages::{FakeEmailSender, FakeSmsSender, Outbox, Sms};
use sqlx::PgPool;
pub use storage::FakeObjectStorage;

#[derive(Clone)]
pub struct Fakes {
    pub clock: Arc<FakeClock>,
    pub sms: Arc<FakeSmsSender>,
    pub email: Arc<FakeEmailSender>,
    pub gateway: Arc<FakeGateway>,
    pub storage: Arc<FakeObjectStorage>,
}

impl Fakes {
    /// The clock and the storage keep their state in the database of `pool`.
    pub async fn load(pool: PgPool) -> sqlx::Result<Self> {
        Ok(Self {
            clock: Arc::new(FakeClock::load(pool.clone()).await?),
            sms: Arc::default(),
            email: Arc::default(),
            gateway: Arc::default(),
            storage: Arc::new(FakeObjectStorage::new(pool)),
        })
    }

    pub fn to_providers(&self) -> Providers {
        Providers {
            clock: self.clock.clone(),
            sms: self.sms.clone(),
            email: self.email.clone(),
            gateway: self.gateway.clone(),
            storage: self.storage.clone(),
        }
    }
}
