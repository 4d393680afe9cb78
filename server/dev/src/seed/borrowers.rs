use super::register_login;
use crate::{
    DevState,
    borrowers::{BorrowerOptions, create_approved_borrower},
};

pub async fn seed_borrowers(state: &DevState) -> anyhow::Result<()> {
    let options = BorrowerOptions {
        phone: Some("+639170000010".to_owned()),
        ..BorrowerOptions::default()
    };
    let borrower = create_approved_borrower(state, options).await?;
    Ok(register_login(
        state,
        "Approved",
        &borrower.phone,
        "borrower",
        Some(borrower.pin),
    )
    .await?)
}
