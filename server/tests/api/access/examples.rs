//! Valid values that a schema's type alone does not give.

use gaan_dev::borrowers::QUEZON_CITY_CODE;
use gaan_server::domain::qr::build_merchant_payload;
use serde_json::{Value, json};

use super::owner::{ITEM_PRICE, Owner};

pub fn find_example(owner: &Owner, pointer: &str) -> Option<Value> {
    let (_, name) = pointer.rsplit_once('/')?;
    Some(match name {
        "accountName" | "fullName" => json!(owner.full_name),
        "accountNumber" => json!("09171234567"),
        "amount" => json!("500.00"),
        "birthDate" => json!("1990-05-17"),
        "code" => json!("123456"),
        "creditLimit" | "monthlyIncome" => json!("30000.00"),
        "daysAgo" => json!(0),
        "email" => json!("borrower@gaan.example"),
        "expectedMonthlyRate" => json!("0.0000"),
        "idNumber" => json!("3275946998188533"),
        "institution" => json!("gcash"),
        "localityCode" => json!(QUEZON_CITY_CODE),
        "payload" => json!(build_merchant_payload(
            "Sample Grocery",
            "Pasig",
            &[("55", "01")]
        )),
        "phone" => json!(owner.borrower.phone),
        "pin" | "newPin" => json!(owner.borrower.pin),
        "price" | "principal" => json!(ITEM_PRICE),
        "product" => json!("installment"),
        "termMonths" => json!(12),
        _ => return None,
    })
}
