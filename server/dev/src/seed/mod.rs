//! Sample stores and test logins for a new development database.

mod applicants;
mod borrowers;
mod staff;
mod stores;

pub use stores::{ZERO_INTEREST_STORE_NAME, seed_stores};

use crate::DevState;

pub async fn seed_database(state: &DevState) -> anyhow::Result<()> {
    let is_seeded: bool = sqlx::query_scalar("SELECT EXISTS (SELECT FROM users)")
        .fetch_one(&state.app.pool)
        .await?;
    if is_seeded {
        return Ok(());
    }
    seed_stores(state).await?;
    staff::seed_staff(state).await?;
    applicants::seed_applicants(state).await?;
    borrowers::seed_borrowers(state).await
}

/// Lists a login in the dev panel.
pub async fn register_login(
    state: &DevState,
    label: &str,
    phone: &str,
    role: &str,
    pin: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query("INSERT INTO dev.logins (label, phone, role, pin) VALUES ($1, $2, $3, $4)")
        .bind(label)
        .bind(phone)
        .bind(role)
        .bind(pin)
        .execute(&state.app.pool)
        .await?;
    Ok(())
}
