mod legal;
mod payout_accounts;
mod pin;
mod settings;
