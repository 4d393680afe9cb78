mod account;
mod list;
mod logins;

use serde_json::Value;

use crate::payment::LoanFixture;

/// Returns `field` of each element of `items`.
pub fn pluck_field(items: &Value, field: &str) -> Value {
    let items = items.as_array().unwrap();
    items.iter().map(|item| item[field].clone()).collect()
}

impl LoanFixture {
    /// Pays the next installment from the wallet on the 10th of each of `months` in 2027.
    pub async fn pay_on_due_dates(&self, months: impl IntoIterator<Item = u32>) {
        for month in months {
            self.app
                .set_time(&format!("2027-{month:02}-10 09:00"))
                .await;
            let loan = self.get_loan().await;
            self.create_payment("wallet", loan["amountDue"].as_str().unwrap())
                .await;
        }
    }

    pub async fn run_daily_work_at(&self, manila_time: &str) {
        self.app.set_time(manila_time).await;
        self.app.run_jobs().await;
    }
}
