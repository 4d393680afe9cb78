use super::register_login;
use crate::DevState;

pub async fn seed_applicants(state: &DevState) -> anyhow::Result<()> {
    Ok(register_login(state, "New", "+639170000001", "borrower", None).await?)
}
