//! Reads a thread's messages.

use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    domain::{display_name::extract_first_name, loan::Product, money::Money},
    http::{ApiResult, Page, PageQuery},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChatMessage {
    /// The position in the thread. It counts from 1 with no gaps.
    pub seq: i64,
    pub client_id: Uuid,
    pub is_from_agent: bool,
    /// The first name of the agent who sent it.
    pub agent_name: Option<String>,
    pub body: String,
    pub photo_id: Option<Uuid>,
    pub attachment: Option<ChatAttachment>,
    pub sent_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum ChatAttachment {
    #[serde(rename_all = "camelCase")]
    Loan {
        id: Uuid,
        product: Product,
        item_name: Option<String>,
        bill_month: Option<NaiveDate>,
        amount: Money,
        created_at: DateTime<Utc>,
    },
    #[serde(rename_all = "camelCase")]
    Payment {
        id: Uuid,
        amount: Money,
        created_at: DateTime<Utc>,
    },
}

/// Returns one page, newest first. The cursor is the `seq` that the page ends before.
pub async fn list_messages(
    executor: impl PgExecutor<'_>,
    borrower_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<ChatMessage>> {
    let before_seq = page.parse_cursor()?.unwrap_or(i64::MAX);
    let messages = load_messages(executor, borrower_id, before_seq, page.get_row_limit()).await?;
    Ok(page.build_page(messages, |message| message.seq))
}

pub(super) async fn load_message(
    executor: impl PgExecutor<'_>,
    borrower_id: Uuid,
    seq: i64,
) -> sqlx::Result<ChatMessage> {
    let mut messages = load_messages(executor, borrower_id, seq + 1, 1).await?;
    messages.pop().ok_or(sqlx::Error::RowNotFound)
}

async fn load_messages(
    executor: impl PgExecutor<'_>,
    borrower_id: Uuid,
    before_seq: i64,
    row_limit: i64,
) -> sqlx::Result<Vec<ChatMessage>> {
    let rows = sqlx::query!(
        r#"SELECT seq, client_id, is_from_agent, agents.full_name AS "agent_name?", body, photo_id, sent_at,
               message.loan_id, loans.product AS "product?: Product", loans.item_name, loans.bill_month, payment_id,
               coalesce(loans.principal, payments.amount) AS "amount?: Money",
               coalesce(loans.created_at, payments.created_at) AS "created_at?"
           FROM chat_messages AS message
           LEFT JOIN users AS agents ON is_from_agent AND agents.id = sender_id
           LEFT JOIN loans ON loans.id = message.loan_id
           LEFT JOIN payments ON payments.id = payment_id
           WHERE borrower_id = $1 AND seq < $2 ORDER BY seq DESC LIMIT $3"#,
        borrower_id,
        before_seq,
        row_limit,
    )
    .fetch_all(executor)
    .await?;
    let messages = rows.into_iter().map(|row| {
        let attachment = row.amount.zip(row.created_at);
        let attachment = attachment.and_then(|(amount, created_at)| match row.payment_id {
            Some(id) => Some(ChatAttachment::Payment {
                id,
                amount,
                created_at,
            }),
            None => Some(ChatAttachment::Loan {
                id: row.loan_id?,
                product: row.product?,
                item_name: row.item_name,
                bill_month: row.bill_month,
                amount,
                created_at,
            }),
        });
        ChatMessage {
            seq: row.seq,
            client_id: row.client_id,
            is_from_agent: row.is_from_agent,
            agent_name: row.agent_name.as_deref().map(extract_first_name),
            body: row.body,
            photo_id: row.photo_id,
            attachment,
            sent_at: row.sent_at,
        }
    });
    Ok(messages.collect())
}
