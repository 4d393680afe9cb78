use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum NotificationKind {
    PaymentDue,
    PaymentOverdue,
    PaymentReceived,
    PaymentExpired,
    PaymentFailed,
    CashInReceived,
    AutoPayCompleted,
    AutoPayWalletShort,
    DisbursementSent,
    DisbursementFailed,
    WithdrawalSent,
    WithdrawalFailed,
    PurchaseHandedOver,
    PurchaseCancelled,
    PurchaseReturned,
    CreditPurchaseReversed,
    CreditPurchaseRefunded,
    ApplicationApproved,
    ApplicationRejected,
    ChatReply,
    SecurityNotice,
}

impl NotificationKind {
    /// A conversation would send one email per reply.
    pub(super) fn is_emailed(self) -> bool {
        self != Self::ChatReply
    }
}
