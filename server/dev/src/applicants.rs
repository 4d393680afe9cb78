//! Creates applicants through the real photo and application services.

use gaan_server::{
    auth::{Pin, create_session, find_or_create_user},
    domain::{
        kyc::{Citizenship, Coordinates, IdType, IncomeSource},
        money::PositiveMoney,
        phone::MobileNumber,
    },
    http::{ApiError, ApiResult},
    kyc::{ApplicationRequest, KycPhotoKind, save_kyc_photo, submit_application},
    payout_account::{Institution, PayoutAccountInput},
};
use uuid::Uuid;

use crate::{
    DevState,
    borrowers::{QUEZON_CITY_CODE, TEST_PIN, generate_id_number},
};

pub const PORTRAIT: &[u8] = include_bytes!("../assets/portrait.jpg");
pub const NO_FACE_PHOTO: &[u8] = include_bytes!("../assets/no-face.jpg");
pub const ID_CARD_PHOTO: &[u8] = include_bytes!("../assets/id-card.jpg");

pub struct TestApplicant {
    pub user_id: Uuid,
    pub token: String,
}

/// A form with a random ID number, which is approved at once unless a field is changed.
pub fn create_application_request() -> ApplicationRequest {
    ApplicationRequest {
        full_name: "Ma. Niña Dela Cruz".to_owned(),
        birth_date: "1994-03-18".parse().expect("the date is valid"),
        citizenship: Citizenship::Filipino,
        locality_code: Some(QUEZON_CITY_CODE.to_owned()),
        id_type: IdType::Philsys,
        id_number: generate_id_number(),
        monthly_income: parse_income("30000"),
        income_source: IncomeSource::Employed,
        employer: "Liwayway Foods".to_owned(),
        location: Some(Coordinates {
            latitude: 14.68,
            longitude: 121.04,
        }),
        payout_account: PayoutAccountInput {
            institution: Institution::Bpi,
            account_number: "1234567890".to_owned(),
        },
        pin: Pin(TEST_PIN.to_owned()),
    }
}

pub fn parse_income(text: &str) -> PositiveMoney {
    serde_json::from_value(text.into()).expect("text is a positive amount")
}

pub async fn create_applicant(
    state: &DevState,
    phone: &str,
    request: ApplicationRequest,
) -> ApiResult<TestApplicant> {
    let app = &state.app;
    let phone = MobileNumber::parse(phone).map_err(ApiError::internal)?;
    let user_id = find_or_create_user(&app.pool, &phone, app.now()).await?;
    for (kind, content) in [
        (KycPhotoKind::IdDocument, ID_CARD_PHOTO),
        (KycPhotoKind::Selfie, PORTRAIT),
    ] {
        save_kyc_photo(app, user_id, kind, content.to_vec().into()).await?;
    }
    submit_application(app, user_id, &request).await?;
    Ok(TestApplicant {
        user_id,
        token: create_session(app, user_id).await?,
    })
}
