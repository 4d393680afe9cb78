use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use strum::IntoStaticStr;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{loan::Components, money::Money};

/// The first four accounts are per borrower. The lender's keep no running balance, so borrowers
/// never wait on each other.
#[derive(Clone, Copy, Debug, PartialEq, Eq, IntoStaticStr)]
#[strum(serialize_all = "snake_case")]
pub enum Account {
    /// Owed to the borrower. A credit raises the balance.
    Wallet,
    /// Unpaid principal, which uses the limit.
    LoanPrincipal,
    /// Unpaid interest and Flexi fees.
    LoanCharges,
    /// Pending credit purchases, which use the limit.
    CreditHold,
    /// Money at the gateway. A debit is money received.
    Gateway,
    /// Owed to a borrower's payout account, a store or a merchant, and not yet sent.
    Payables,
    /// Contracted interest and fees, less what was waived.
    FinanceIncome,
    CashbackExpense,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, IntoStaticStr)]
#[strum(serialize_all = "snake_case")]
pub enum EntryKind {
    Origination,
    Cancellation,
    Disbursement,
    Repayment,
    /// The part of a loan payment that went to the wallet.
    Overpayment,
    PayoffWaiver,
    Flexi,
    Cashback,
    CashIn,
    Withdrawal,
    WithdrawalReversal,
    CreditPurchase,
    CreditPurchaseReversal,
    MerchantRefund,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, IntoStaticStr, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[strum(serialize_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum WalletEntryKind {
    CashIn,
    Payment,
    Cashback,
    Refund,
    Withdrawal,
}

impl From<EntryKind> for WalletEntryKind {
    fn from(kind: EntryKind) -> Self {
        match kind {
            EntryKind::CashIn => Self::CashIn,
            EntryKind::Repayment => Self::Payment,
            EntryKind::Cashback => Self::Cashback,
            EntryKind::Withdrawal => Self::Withdrawal,
            _ => Self::Refund,
        }
    }
}

#[derive(Clone, Copy, Debug)]
pub struct Posting {
    pub debit_account: Account,
    pub credit_account: Account,
    pub amount: Money,
}

#[derive(Debug)]
pub struct JournalEntry {
    pub kind: EntryKind,
    pub loan_id: Option<Uuid>,
    /// The payment, disbursement or credit purchase that caused the entry.
    pub reference_id: Option<Uuid>,
    /// When the money moved, if that was before the entry is recorded.
    pub effective_at: Option<DateTime<Utc>>,
    pub postings: Vec<Posting>,
}

impl JournalEntry {
    pub fn new(kind: EntryKind) -> Self {
        Self {
            kind,
            loan_id: None,
            reference_id: None,
            effective_at: None,
            postings: Vec::new(),
        }
    }

    pub fn for_loan(self, loan_id: Uuid) -> Self {
        Self {
            loan_id: Some(loan_id),
            ..self
        }
    }

    pub fn with_reference(self, reference_id: Uuid) -> Self {
        Self {
            reference_id: Some(reference_id),
            ..self
        }
    }

    pub fn with_effective_at(self, effective_at: DateTime<Utc>) -> Self {
        Self {
            effective_at: Some(effective_at),
            ..self
        }
    }

    /// A negative `amount` swaps the two accounts, and zero adds nothing.
    pub fn post(mut self, debit_account: Account, credit_account: Account, amount: Money) -> Self {
        if amount < Money::ZERO {
            return self.post(credit_account, debit_account, -amount);
        }
        if amount.is_positive() {
            self.postings.push(Posting {
                debit_account,
                credit_account,
                amount,
            });
        }
        self
    }

    /// Posts a rise in what the loan has unpaid against `counter_account`. A fall is negative.
    pub fn post_unpaid_change(self, counter_account: Account, change: Components) -> Self {
        self.post(Account::LoanPrincipal, counter_account, change.principal)
            .post(Account::LoanCharges, counter_account, change.charges())
    }

    /// Debits less credits.
    pub fn get_net_debit(&self, account: Account) -> Money {
        let get_signed_amount = |posting: &Posting| match posting {
            _ if posting.debit_account == account => posting.amount,
            _ if posting.credit_account == account => -posting.amount,
            _ => Money::ZERO,
        };
        self.postings.iter().map(get_signed_amount).sum()
    }
}
