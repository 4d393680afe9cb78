use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::queries::load_notifications;
use crate::{
    AppState,
    jobs::{Job, JobOutcome},
    providers::Email,
};

/// A failure is retried by the queue until the notification expires or becomes obsolete.
#[derive(Serialize, Deserialize)]
pub(super) struct EmailNotification {
    pub user_id: Uuid,
    pub id: Uuid,
}

impl Job for EmailNotification {
    const KIND: &'static str = "email_notification";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        let recipient = sqlx::query_scalar!(
            r#"SELECT email AS "email!" FROM notifications
               JOIN deliverable_notifications USING (user_id, id, expires_at)
               JOIN users ON users.id = user_id
               WHERE user_id = $1 AND notifications.id = $2 AND expires_at > $3
                   AND emailed_at IS NULL AND is_email_enabled AND email IS NOT NULL"#,
            self.user_id,
            self.id,
            state.now(),
        )
        .fetch_optional(&state.pool)
        .await?;
        let notification = load_notifications(&state.pool, self.user_id, &[self.id], None)
            .await?
            .pop();
        let (Some(recipient), Some(notification)) = (recipient, notification) else {
            return Ok(JobOutcome::Done);
        };

        let lender = &state.settings.lender;
        let email = Email {
            recipient,
            subject: format!("Gaan: {}", notification.title),
            body: format!(
                "{}\n\n{}\n{}",
                notification.body, lender.corporate_name, lender.support_email
            ),
        };
        state.providers.email.send_email(&email).await?;
        sqlx::query!(
            "UPDATE notifications SET emailed_at = $3 WHERE user_id = $1 AND id = $2",
            self.user_id,
            self.id,
            state.now(),
        )
        .execute(&state.pool)
        .await?;
        Ok(JobOutcome::Done)
    }
}
