//! The title and body of each notification. `text::render_text` fills the placeholders.

use super::NotificationKind::{self, *};

type Template = (&'static str, &'static str);

#[rustfmt::skip]
pub(super) fn get_english_template(kind: NotificationKind, days_until_due: i64) -> Template {
    const DUE_BODY: &str = "{amount} for your {loan} is due on {date}. Pay on time to earn cashback.";
    match kind {
        PaymentDue if days_until_due == 0 => ("Payment due today", DUE_BODY),
        PaymentDue if days_until_due == 1 => ("Payment due tomorrow", DUE_BODY),
        PaymentDue => ("Payment due in {days} days", DUE_BODY),
        PaymentOverdue => ("Payment overdue", "{amount} for your {loan} was due on {date}. There is no late fee. Pay when you can, or chat with us."),
        PaymentReceived => ("Payment received", "We received {amount} for your {loan}. Thank you!"),
        PaymentExpired => ("Payment not received yet", "We haven't received your {amount} after 24 hours. If you already paid, don't pay again: it still counts when it arrives."),
        PaymentFailed => ("Payment didn't go through", "Your {amount} payment didn't go through. You can try again or choose another way to pay."),
        CashInReceived => ("Cash-in received", "{amount} is now in your wallet."),
        AutoPayCompleted => ("Auto-pay done", "{amount} went from your wallet to your {loan}."),
        AutoPayWalletShort => ("Your wallet is short for auto-pay", "Cash in {amount} more so that auto-pay can cover your {loan} on {date}."),
        DisbursementSent => ("Your cash is sent", "We sent {amount} to your payout account."),
        DisbursementFailed => ("We couldn't send your cash", "The loan is cancelled and you owe nothing on it. Check your payout account and try again."),
        WithdrawalSent => ("Withdrawal sent", "We sent {amount} to your payout account."),
        WithdrawalFailed => ("Withdrawal didn't go through", "{amount} is back in your wallet. Check your payout account and try again."),
        PurchaseHandedOver => ("Enjoy your purchase!", "The store has released your item, and the schedule for your {loan} is ready."),
        PurchaseCancelled => ("Purchase cancelled", "You owe nothing for your {loan}, and your limit is free again."),
        PurchaseReturned => ("Return recorded", "You owe nothing more for your {loan}. What you paid us, less cashback, is in your wallet."),
        CreditPurchaseReversed => ("Purchase didn't go through", "The store didn't get your {amount}. You weren't charged, and your limit is free again."),
        CreditPurchaseRefunded => ("Purchase refunded", "The store refunded {amount}. It lowers your bill, and anything you already paid goes to your wallet."),
        ApplicationApproved => ("You're approved!", "Your limit is ready. You can shop, get cash or scan to pay."),
        ApplicationRejected => ("An update on your application", "We can't approve it this time. Open Gaan to see why and what you can do."),
        ChatReply => ("New reply from Gaan", "An agent answered your message."),
        SecurityNotice => ("Your account was changed", "Your PIN, mobile number or payout account changed. If this wasn't you, chat with us now."),
    }
}

#[rustfmt::skip]
pub(super) fn get_filipino_template(kind: NotificationKind, days_until_due: i64) -> Template {
    const DUE_BODY: &str = "Due sa {date} ang {amount} para sa {loan} mo. Magbayad on time para may cashback.";
    match kind {
        PaymentDue if days_until_due == 0 => ("Due na ngayon ang bayad mo", DUE_BODY),
        PaymentDue if days_until_due == 1 => ("Due na bukas ang bayad mo", DUE_BODY),
        PaymentDue => ("{days} araw na lang bago ang due date", DUE_BODY),
        PaymentOverdue => ("Lampas na sa due date", "Noong {date} ang due ng {amount} para sa {loan} mo. Walang late fee. Magbayad kapag kaya na, o mag-chat sa amin."),
        PaymentReceived => ("Pasok na ang bayad mo", "Natanggap namin ang {amount} para sa {loan} mo. Salamat!"),
        PaymentExpired => ("Wala pa ang bayad mo", "Wala pa ang {amount} mo pagkalipas ng 24 oras. Kung nakabayad ka na, huwag nang ulitin: bibilangin pa rin ito pagdating."),
        PaymentFailed => ("Hindi natuloy ang bayad", "Hindi natuloy ang bayad mong {amount}. Subukan ulit o pumili ng ibang paraan."),
        CashInReceived => ("Pasok na ang cash-in", "Nasa wallet mo na ang {amount}."),
        AutoPayCompleted => ("Nabayaran ng auto-pay", "Ibinayad ang {amount} mula sa wallet para sa {loan} mo."),
        AutoPayWalletShort => ("Kulang ang wallet para sa auto-pay", "Mag-cash in pa ng {amount} para mabayaran ng auto-pay ang {loan} mo sa {date}."),
        DisbursementSent => ("Naipadala na ang cash mo", "Ipinadala namin ang {amount} sa payout account mo."),
        DisbursementFailed => ("Hindi naipadala ang cash mo", "Na-cancel ang loan at wala kang utang dito. I-check ang payout account mo at subukan ulit."),
        WithdrawalSent => ("Naipadala na ang withdrawal", "Ipinadala namin ang {amount} sa payout account mo."),
        WithdrawalFailed => ("Hindi natuloy ang withdrawal", "Nasa wallet mo na ulit ang {amount}. I-check ang payout account mo at subukan ulit."),
        PurchaseHandedOver => ("Enjoy sa binili mo!", "Naibigay na ng tindahan ang item, at handa na ang schedule ng {loan} mo."),
        PurchaseCancelled => ("Na-cancel ang pagbili", "Wala kang babayaran para sa {loan} mo, at bumalik na ang limit mo."),
        PurchaseReturned => ("Na-return ang item", "Wala ka nang babayaran para sa {loan} mo. Nasa wallet mo na ang naibayad mo sa amin, bawas ang cashback."),
        CreditPurchaseReversed => ("Hindi natuloy ang pagbili", "Hindi natanggap ng tindahan ang {amount}. Hindi ka siningil, at bumalik na ang limit mo."),
        CreditPurchaseRefunded => ("Na-refund ang binili mo", "Nag-refund ang tindahan ng {amount}. Ibabawas ito sa bill mo, at mapupunta sa wallet ang naibayad mo na."),
        ApplicationApproved => ("Approved ka na!", "Handa na ang limit mo. Puwede ka nang mag-shop, mag-cash loan o mag-Scan to Pay."),
        ApplicationRejected => ("Update sa application mo", "Hindi namin ito ma-approve ngayon. Buksan ang Gaan para makita kung bakit at ano ang puwedeng gawin."),
        ChatReply => ("May bagong reply ang Gaan", "Sumagot na ang agent sa message mo."),
        SecurityNotice => ("May nagbago sa account mo", "Nagbago ang PIN, mobile number o payout account mo. Kung hindi ikaw ito, mag-chat agad sa amin."),
    }
}
