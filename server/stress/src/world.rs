//! What all simulated borrowers share: the server, the stores and the journal.

use std::{collections::HashMap, net::SocketAddr, sync::Arc};

use argon2::{Algorithm, Argon2, Params, PasswordHasher, Version};
use gaan_dev::{
    DevState,
    borrowers::{BorrowerOptions, TEST_PIN, create_approved_borrower},
    seed::seed_stores,
    staff::{StaffOptions, create_staff},
};
use gaan_server::{
    auth::{Role, store_pin_hash},
    domain::{money::Money, pricing::Grade},
};
use rand::{RngExt, rngs::StdRng};
use uuid::Uuid;

use crate::{actor::Actor, client::ApiClient, journal::Journal};

#[derive(sqlx::FromRow)]
pub struct Deal {
    pub id: Uuid,
    pub store_id: Uuid,
    pub terms: Vec<i32>,
    pub min_amount: Money,
}

pub struct World {
    pub dev: DevState,
    pub client: ApiClient,
    pub journal: Arc<Journal>,
    pub deals: Vec<Deal>,
    /// By store id.
    pub cashier_tokens: HashMap<Uuid, String>,
}

impl World {
    pub async fn create(
        dev: DevState,
        addresses: Vec<SocketAddr>,
        max_retry_count: u32,
    ) -> anyhow::Result<Self> {
        seed_stores(&dev).await?;
        let query = sqlx::query_as("SELECT id, store_id, terms, min_amount FROM deals ORDER BY id");
        let deals: Vec<Deal> = query.fetch_all(&dev.app.pool).await?;
        let mut cashier_tokens = HashMap::new();
        for deal in &deals {
            let options = StaffOptions {
                store_id: Some(deal.store_id),
                ..StaffOptions::new(Role::Cashier)
            };
            cashier_tokens.insert(deal.store_id, create_staff(&dev, options).await?.token);
        }
        let journal = Arc::<Journal>::default();
        let client = ApiClient::new(addresses, max_retry_count, journal.clone())?;
        Ok(Self {
            dev,
            client,
            journal,
            deals,
            cashier_tokens,
        })
    }

    pub async fn create_actors(
        &self,
        actor_count: u64,
        rng: &mut StdRng,
    ) -> anyhow::Result<Vec<Actor>> {
        let pin_hash = self.hash_pin_cheaply()?;
        let mut actors = Vec::new();
        for index in 0..actor_count {
            let options = BorrowerOptions {
                credit_limit: Money::from_pesos(rng.random_range(30..=200) * 500),
                grade: [Grade::A, Grade::B, Grade::C][rng.random_range(0..3)],
                phone: Some(format!("+63920{index:07}")),
                ..BorrowerOptions::default()
            };
            let borrower = create_approved_borrower(&self.dev, options).await?;
            store_pin_hash(&self.dev.app.pool, borrower.user_id, &pin_hash).await?;
            actors.push(Actor::new(borrower, rng.random()));
        }
        println!("{actor_count} borrowers");
        Ok(actors)
    }

    /// The server verifies a hash at the cost stored in it, and the real cost would be most of a run.
    fn hash_pin_cheaply(&self) -> anyhow::Result<String> {
        let params = Params::new(
            Params::MIN_M_COST,
            Params::MIN_T_COST,
            Params::MIN_P_COST,
            None,
        )?;
        let pepper = &self.dev.app.secrets.pin_pepper;
        let argon2 = Argon2::new_with_secret(pepper, Algorithm::Argon2id, Version::V0x13, params)?;
        Ok(argon2.hash_password(TEST_PIN.as_bytes())?.to_string())
    }
}
