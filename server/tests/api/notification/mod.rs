mod daily_work;
mod delivery;
mod inbox;

use serde_json::Value;

use crate::{loan::pluck_field, payment::LoanFixture};

/// Newest first.
async fn list_titles(fixture: &LoanFixture, path: &str) -> Value {
    pluck_field(&fixture.get_json(path).await["items"], "title")
}

async fn execute_sql(fixture: &LoanFixture, statement: &'static str) {
    sqlx::raw_sql(statement)
        .execute(&fixture.app.state.pool)
        .await
        .unwrap();
}
