//! The email and storage adapters against real servers. `.ci/with-provider-servers` starts them.

use std::{env, fs};

use bytes::Bytes;
use clap::Parser;
use gaan_server::providers::{
    Email, EmailSender, ObjectStorage, S3Settings, S3Storage, SmtpEmailSender,
};
use uuid::Uuid;

#[derive(Parser)]
struct StorageEnvironment {
    #[command(flatten)]
    settings: S3Settings,
}

async fn create_storage() -> S3Storage {
    let bucket = Uuid::new_v4().simple().to_string();
    let settings = StorageEnvironment::parse_from(["test", "--s3-bucket", &bucket]).settings;
    settings
        .build_client()
        .unwrap()
        .create_bucket()
        .bucket(bucket)
        .send()
        .await
        .unwrap();
    S3Storage::new(&settings).unwrap()
}

/// Returns the message as the SMTP server stored it.
async fn deliver_email(subject: &str) -> String {
    let url = env::var("SMTP_URL").unwrap().parse().unwrap();
    let sender =
        SmtpEmailSender::new(&url, "Gaan <reminders@gaan.example>".parse().unwrap()).unwrap();
    let recipient = format!("{}@borrower.example", Uuid::new_v4().simple());
    let email = Email {
        recipient: recipient.clone(),
        subject: subject.to_owned(),
        body: "Due on Feb 10".to_owned(),
    };
    sender.send_email(&email).await.unwrap();

    let files = fs::read_dir(format!("{}/new", env::var("MAILDIR").unwrap())).unwrap();
    let mut messages = files.map(|file| fs::read_to_string(file.unwrap().path()).unwrap());
    messages
        .find(|message| message.contains(&recipient))
        .unwrap()
}

#[tokio::test]
async fn delivers_email_body() {
    assert!(
        deliver_email("₱974.00 is due")
            .await
            .contains("Due on Feb 10")
    );
}

#[tokio::test]
async fn line_break_in_subject_adds_no_header() {
    let message = deliver_email("Refrigerator\r\nX-Added: yes").await;
    assert!(
        !message.lines().any(|line| line.starts_with("X-Added")),
        "{message}"
    );
}

#[tokio::test]
async fn reads_stored_object() {
    let storage = create_storage().await;
    let content = Bytes::from(vec![0xff; 300_000]);
    storage
        .put_object("photos/a.jpg", content.clone())
        .await
        .unwrap();
    assert_eq!(
        storage.get_object("photos/a.jpg").await.unwrap(),
        Some(content)
    );
}

#[tokio::test]
async fn deleted_object_is_absent() {
    let storage = create_storage().await;
    storage
        .put_object("photos/a.jpg", Bytes::from_static(b"content"))
        .await
        .unwrap();
    storage.delete_object("photos/a.jpg").await.unwrap();
    assert_eq!(storage.get_object("photos/a.jpg").await.unwrap(), None);
}

#[tokio::test]
async fn deleting_absent_object_succeeds() {
    assert!(
        create_storage()
            .await
            .delete_object("photos/absent.jpg")
            .await
            .is_ok()
    );
}
