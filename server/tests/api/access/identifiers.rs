//! Which resource each id in a request names. An id that is not listed here fails the tests.

use serde_json::Value;

use super::document::Operation;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum Resource {
    User,
    PayoutAccount,
    Quote,
    CashLoan,
    /// An installment loan that awaits its handover.
    PurchaseLoan,
    PurchaseCode,
    Payment,
    Withdrawal,
    CreditPurchase,
    Notification,
    ChatPhoto,
    Sale,
    StoreRequestCode,
    Store,
    Deal,
}

#[derive(Clone, Copy)]
pub enum Identifier {
    /// Private to one borrower or store.
    Owned(Resource),
    /// Open to every caller whose role the route allows.
    Shared(Resource),
    /// The client invents it.
    Generated,
}

use Identifier::{Generated, Owned, Shared};

/// The start of a path, the end of a field's pointer, and what it names. The first match applies.
#[rustfmt::skip]
const IDENTIFIERS: &[(&str, &str, Identifier)] = &[
    ("/agent/", "/path/id", Shared(Resource::User)),
    ("/agent/", "/path/photoId", Shared(Resource::ChatPhoto)),
    ("/agent/", "/body/existingBorrowerId", Shared(Resource::User)),
    ("/chat/photos/", "/path/id", Owned(Resource::ChatPhoto)),
    ("/checkout/redemptions", "/body/code", Owned(Resource::PurchaseCode)),
    ("/checkout/sales/", "/path/id", Owned(Resource::Sale)),
    ("/credit-line/purchases/", "/path/id", Owned(Resource::CreditPurchase)),
    ("/gateway/callbacks", "/body/eventId", Generated),
    ("/gateway/callbacks", "/body/reference", Shared(Resource::Payment)),
    ("/idempotency-keys/", "/path/key", Generated),
    ("/loans/{id}/cancel", "/path/id", Owned(Resource::PurchaseLoan)),
    ("/loans/{id}/purchase", "/path/id", Owned(Resource::PurchaseLoan)),
    ("/loans/", "/path/id", Owned(Resource::CashLoan)),
    ("/notifications/", "/body/id", Owned(Resource::Notification)),
    ("/notifications/", "/body/ids/0", Owned(Resource::Notification)),
    ("/payments/", "/path/id", Owned(Resource::Payment)),
    ("/payout-accounts/", "/path/id", Owned(Resource::PayoutAccount)),
    ("/store-requests/", "/body/code", Owned(Resource::StoreRequestCode)),
    ("/stores/", "/path/id", Shared(Resource::Store)),
    ("/wallet/withdrawals/", "/path/id", Owned(Resource::Withdrawal)),
    ("/", "/attachment/id", Owned(Resource::CashLoan)),
    ("/", "/clientId", Generated),
    ("/", "/dealId", Shared(Resource::Deal)),
    ("/", "/loanId", Owned(Resource::CashLoan)),
    ("/", "/payoutAccountId", Owned(Resource::PayoutAccount)),
    ("/", "/photoId", Owned(Resource::ChatPhoto)),
    ("/", "/quoteId", Owned(Resource::Quote)),
    ("/", "/storeId", Shared(Resource::Store)),
    ("/", "/storeRequestCode", Owned(Resource::StoreRequestCode)),
];

/// Returns `None` for a field that is not an id.
pub fn find_identifier(operation: &Operation, pointer: &str, schema: &Value) -> Option<Identifier> {
    let entry = IDENTIFIERS
        .iter()
        .find(|(path, field, _)| operation.path.starts_with(path) && pointer.ends_with(field));
    let is_id = schema["format"] == "uuid"
        || pointer.ends_with("Id")
        || (pointer.starts_with("/path/") && schema["enum"].is_null());
    assert!(
        entry.is_some() || !is_id,
        "{operation} has the unknown id {pointer}; add it to IDENTIFIERS"
    );
    entry.map(|&(_, _, identifier)| identifier)
}
