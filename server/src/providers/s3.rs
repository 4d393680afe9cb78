use async_trait::async_trait;
use aws_sdk_s3::{
    Client, Config,
    config::{
        Credentials, Region, RequestChecksumCalculation, ResponseChecksumValidation,
        timeout::TimeoutConfig,
    },
    operation::get_object::GetObjectError,
};
use bytes::Bytes;
use reqwest::Url;

use super::{ObjectStorage, PROVIDER_TIMEOUT, http_client::require_encryption};

#[derive(Clone, clap::Args)]
pub struct S3Settings {
    #[arg(long, env)]
    pub s3_endpoint: Url,
    #[arg(long, env)]
    pub s3_region: String,
    /// A private bucket that already exists.
    #[arg(long, env)]
    pub s3_bucket: String,
    #[arg(long, env, hide_env_values = true)]
    pub s3_access_key_id: String,
    #[arg(long, env, hide_env_values = true)]
    pub s3_secret_access_key: String,
}

impl S3Settings {
    pub fn build_client(&self) -> anyhow::Result<Client> {
        require_encryption(&self.s3_endpoint, self.s3_endpoint.scheme() == "https")?;
        let credentials = Credentials::new(
            &self.s3_access_key_id,
            &self.s3_secret_access_key,
            None,
            None,
            "settings",
        );
        let config = Config::builder()
            .endpoint_url(self.s3_endpoint.as_str())
            .region(Region::new(self.s3_region.clone()))
            .credentials_provider(credentials)
            .timeout_config(
                TimeoutConfig::builder()
                    .operation_timeout(PROVIDER_TIMEOUT)
                    .build(),
            )
            // Many S3-compatible servers support neither bucket host names nor optional checksums.
            .force_path_style(true)
            .request_checksum_calculation(RequestChecksumCalculation::WhenRequired)
            .response_checksum_validation(ResponseChecksumValidation::WhenRequired);
        Ok(Client::from_conf(config.build()))
    }
}

pub struct S3Storage {
    client: Client,
    bucket: String,
}

impl S3Storage {
    pub fn new(settings: &S3Settings) -> anyhow::Result<Self> {
        Ok(Self {
            client: settings.build_client()?,
            bucket: settings.s3_bucket.clone(),
        })
    }
}

#[async_trait]
impl ObjectStorage for S3Storage {
    async fn put_object(&self, key: &str, content: Bytes) -> anyhow::Result<()> {
        self.client
            .put_object()
            .bucket(&self.bucket)
            .key(key)
            .body(content.into())
            .send()
            .await?;
        Ok(())
    }

    async fn get_object(&self, key: &str) -> anyhow::Result<Option<Bytes>> {
        match self
            .client
            .get_object()
            .bucket(&self.bucket)
            .key(key)
            .send()
            .await
        {
            Ok(object) => Ok(Some(object.body.collect().await?.into_bytes())),
            Err(error)
                if error
                    .as_service_error()
                    .is_some_and(GetObjectError::is_no_such_key) =>
            {
                Ok(None)
            }
            Err(error) => Err(error.into()),
        }
    }

    async fn delete_object(&self, key: &str) -> anyhow::Result<()> {
        self.client
            .delete_object()
            .bucket(&self.bucket)
            .key(key)
            .send()
            .await?;
        Ok(())
    }
}
