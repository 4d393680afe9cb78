use async_trait::async_trait;
use bytes::Bytes;

/// A private bucket. Clients reach objects only through the API.
#[async_trait]
pub trait ObjectStorage: Send + Sync {
    async fn put_object(&self, key: &str, content: Bytes) -> anyhow::Result<()>;

    async fn get_object(&self, key: &str) -> anyhow::Result<Option<Bytes>>;

    /// Succeeds if `key` does not exist.
    async fn delete_object(&self, key: &str) -> anyhow::Result<()>;
}
