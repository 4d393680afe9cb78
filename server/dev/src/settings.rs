//! Settings and secrets for development. None of them is real.

use gaan_server::{
    secrets::SecretSettings,
    settings::{Lender, Settings},
};

pub fn create_settings() -> Settings {
    Settings {
        lender: Lender {
            corporate_name: "Sample Lending Corp.".to_owned(),
            sec_registration_number: "SAMPLE-000000".to_owned(),
            certificate_of_authority_number: "SAMPLE-0000".to_owned(),
            address: "1 Sample Street, Makati City".to_owned(),
            support_email: "support@gaan.example".to_owned(),
        },
        minimum_cash_term_months: 1,
        cors_origins: Vec::new(),
        trusted_proxy_count: 0,
    }
}

pub fn create_secret_settings() -> SecretSettings {
    SecretSettings {
        token_secret: "development-only-token-secret-000".to_owned(),
        hash_secret: "development-only-hash-secret-0000".to_owned(),
        encryption_keys: vec!["de".repeat(32)],
        gateway_callback_secret: "development-only-callback-secret-0".to_owned(),
    }
}
