//! Keys, and the cryptography that uses them.

use anyhow::{Context, anyhow, ensure};
use aws_lc_rs::{
    aead::{AES_256_GCM, Aad, NONCE_LEN, Nonce, RandomizedNonceKey},
    hmac,
};
use jsonwebtoken::{DecodingKey, EncodingKey};

const MIN_SECRET_BYTES: usize = 32;

#[derive(Clone, clap::Args)]
pub struct SecretSettings {
    /// Signs session tokens. At least 32 bytes.
    #[arg(long, env, hide_env_values = true)]
    pub token_secret: String,
    /// Keys the hashes of PINs, one-time codes and ID numbers. At least 32 bytes.
    #[arg(long, env, hide_env_values = true)]
    pub hash_secret: String,
    /// AES-256 keys in hex, separated by commas. The first encrypts; all decrypt.
    #[arg(
        long,
        env,
        hide_env_values = true,
        value_delimiter = ',',
        required = true
    )]
    pub encryption_keys: Vec<String>,
    /// Verifies the payment gateway's callbacks. At least 32 bytes.
    #[arg(long, env, hide_env_values = true)]
    pub gateway_callback_secret: String,
}

pub struct Secrets {
    pub token_encoding_key: EncodingKey,
    pub token_decoding_key: DecodingKey,
    pub pin_pepper: Vec<u8>,
    pub gateway_callback_key: hmac::Key,
    hash_key: hmac::Key,
    encryption_keys: Vec<RandomizedNonceKey>,
}

impl Secrets {
    pub fn new(settings: &SecretSettings) -> anyhow::Result<Self> {
        for (name, secret) in [
            ("TOKEN_SECRET", &settings.token_secret),
            ("HASH_SECRET", &settings.hash_secret),
            ("GATEWAY_CALLBACK_SECRET", &settings.gateway_callback_secret),
        ] {
            ensure!(
                secret.len() >= MIN_SECRET_BYTES,
                "{name} is shorter than {MIN_SECRET_BYTES} bytes"
            );
        }
        let encryption_keys = settings
            .encryption_keys
            .iter()
            .map(|key| RandomizedNonceKey::new(&AES_256_GCM, &hex::decode(key.trim()).ok()?).ok())
            .collect::<Option<Vec<_>>>()
            .context("ENCRYPTION_KEYS has a key that is not 64 hex digits")?;
        Ok(Self {
            token_encoding_key: EncodingKey::from_secret(settings.token_secret.as_bytes())?,
            token_decoding_key: DecodingKey::from_secret(settings.token_secret.as_bytes())?,
            pin_pepper: settings.hash_secret.as_bytes().to_vec(),
            gateway_callback_key: hmac::Key::new(
                hmac::HMAC_SHA256,
                settings.gateway_callback_secret.as_bytes(),
            ),
            hash_key: hmac::Key::new(hmac::HMAC_SHA256, settings.hash_secret.as_bytes()),
            encryption_keys,
        })
    }

    /// A deterministic keyed hash, for equality lookups on a value that is not stored.
    pub fn hash_for_lookup(&self, purpose: &str, value: &str) -> Vec<u8> {
        hmac::sign(&self.hash_key, format!("{purpose}:{value}").as_bytes())
            .as_ref()
            .to_vec()
    }

    /// Returns the nonce followed by the AES-256-GCM ciphertext.
    pub fn encrypt_text(&self, plaintext: &str) -> anyhow::Result<Vec<u8>> {
        let key = self
            .encryption_keys
            .first()
            .context("ENCRYPTION_KEYS is empty")?;
        let mut buffer = plaintext.as_bytes().to_vec();
        let nonce = key
            .seal_in_place_append_tag(Aad::empty(), &mut buffer)
            .map_err(|_| anyhow!("AES-256-GCM encryption failed"))?;
        Ok([nonce.as_ref().as_slice(), &buffer].concat())
    }

    pub fn decrypt_text(&self, stored: &[u8]) -> anyhow::Result<String> {
        let (nonce, ciphertext) = stored
            .split_first_chunk::<NONCE_LEN>()
            .context("ciphertext has no nonce")?;
        let plaintext = self.encryption_keys.iter().find_map(|key| {
            let mut buffer = ciphertext.to_vec();
            let opened = key
                .open_in_place(Nonce::from(nonce), Aad::empty(), &mut buffer)
                .ok()?;
            Some(opened.to_vec())
        });
        Ok(String::from_utf8(plaintext.context(
            "no key in ENCRYPTION_KEYS decrypts the value",
        )?)?)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_secrets(key_digits: &[&str]) -> Secrets {
        let secret = "s".repeat(MIN_SECRET_BYTES);
        Secrets::new(&SecretSettings {
            token_secret: secret.clone(),
            hash_secret: secret.clone(),
            encryption_keys: key_digits.iter().map(|digit| digit.repeat(64)).collect(),
            gateway_callback_secret: secret,
        })
        .unwrap()
    }

    #[test]
    fn decrypts_with_previous_key_after_rotation() {
        let stored = create_secrets(&["1"]).encrypt_text("P1234567A").unwrap();
        assert_eq!(
            create_secrets(&["2", "1"]).decrypt_text(&stored).unwrap(),
            "P1234567A"
        );
    }

    #[test]
    fn rejects_ciphertext_from_unknown_key() {
        let stored = create_secrets(&["1"]).encrypt_text("P1234567A").unwrap();
        assert!(create_secrets(&["2"]).decrypt_text(&stored).is_err());
    }
}
