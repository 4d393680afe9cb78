use async_trait::async_trait;
use bytes::Bytes;
use gaan_server::providers::ObjectStorage;
use sqlx::PgPool;

/// Keeps objects in the table `dev.objects`.
pub struct FakeObjectStorage {
    pool: PgPool,
}

impl FakeObjectStorage {
    pub fn new(pool: PgPool) -> Self {
        Self { pool }
    }

    pub async fn list_keys(&self) -> sqlx::Result<Vec<String>> {
        sqlx::query_scalar("SELECT key FROM dev.objects ORDER BY key")
            .fetch_all(&self.pool)
            .await
    }
}

#[async_trait]
impl ObjectStorage for FakeObjectStorage {
    async fn put_object(&self, key: &str, content: Bytes) -> anyhow::Result<()> {
        sqlx::query(
            "INSERT INTO dev.objects VALUES ($1, $2) ON CONFLICT (key) DO UPDATE SET content = $2",
        )
        .bind(key)
        .bind(content.as_ref())
        .execute(&self.pool)
        .await?;
        Ok(())
    }

    async fn get_object(&self, key: &str) -> anyhow::Result<Option<Bytes>> {
        let query = sqlx::query_scalar("SELECT content FROM dev.objects WHERE key = $1").bind(key);
        let content: Option<Vec<u8>> = query.fetch_optional(&self.pool).await?;
        Ok(content.map(Bytes::from))
    }

    async fn delete_object(&self, key: &str) -> anyhow::Result<()> {
        sqlx::query("DELETE FROM dev.objects WHERE key = $1")
            .bind(key)
            .execute(&self.pool)
            .await?;
        Ok(())
    }
}
