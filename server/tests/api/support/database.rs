use reqwest::Url;
use sqlx::{Postgres, migrate::MigrateDatabase};
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://127.0.0.1/gaan_dev";

/// A uniquely named database on the server in `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub url: String,
}

impl TestDatabase {
    pub fn generate() -> Self {
        let base_url =
            std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_DATABASE_URL.to_owned());
        let mut url = Url::parse(&base_url).unwrap();
        url.set_path(&format!("gaan_test_{}", Uuid::new_v4().simple()));
        Self { url: url.into() }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // The test's own runtime cannot block on a future.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let runtime = tokio::runtime::Builder::new_current_thread()
                    .enable_all()
                    .build()
                    .unwrap();
                if let Err(error) = runtime.block_on(Postgres::force_drop_database(&self.url)) {
                    eprintln!("test database was not dropped: {error}");
                }
            });
        });
    }
}
