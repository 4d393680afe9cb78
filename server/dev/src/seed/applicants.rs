use gaan_server::{domain::kyc::Citizenship, kyc::ApplicationRequest};

use super::register_login;
use crate::{
    DevState,
    applicants::{create_applicant, create_application_request, parse_income},
    borrowers::TEST_PIN,
};

pub async fn seed_applicants(state: &DevState) -> anyhow::Result<()> {
    register_login(state, "New", "+639170000001", "borrower", None).await?;

    let low_income = ApplicationRequest {
        monthly_income: parse_income("7500"),
        ..create_application_request()
    };
    let foreign_citizen = ApplicationRequest {
        full_name: "Hana Lindqvist".to_owned(),
        citizenship: Citizenship::Other,
        ..create_application_request()
    };
    for (label, phone, request) in [
        ("In review", "+639170000002", low_income),
        ("Not eligible", "+639170000003", foreign_citizen),
    ] {
        create_applicant(state, phone, request).await?;
        register_login(state, label, phone, "borrower", Some(TEST_PIN)).await?;
    }
    Ok(())
}
