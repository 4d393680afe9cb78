-- Removes everything that identifies the borrower $1. Amounts, dates and the ledger stay.
WITH deleted_profile AS (DELETE FROM profiles WHERE user_id = $1),
deleted_sessions AS (DELETE FROM sessions WHERE user_id = $1),
deleted_chat AS (DELETE FROM chat_threads WHERE borrower_id = $1),
deleted_notifications AS (DELETE FROM notifications WHERE user_id = $1),
deleted_responses AS (DELETE FROM idempotency_keys WHERE user_id = $1),
-- A cashier's stored response is a sale, which names the borrower.
deleted_cashier_responses AS (
    DELETE FROM idempotency_keys USING sales, users AS cashiers
    WHERE sales.user_id = $1 AND cashiers.store_id = sales.store_id
        AND idempotency_keys.user_id = cashiers.id AND strpos(response, sales.id::text) > 0
),
cleared_quotes AS (UPDATE quotes SET disclosure = disclosure - 'itemName' WHERE user_id = $1),
cleared_purchases AS (
    UPDATE credit_purchases SET merchant_name = '', merchant_city = '', qr_payload = '' WHERE user_id = $1
),
cleared_sales AS (UPDATE sales SET item_name = '' WHERE user_id = $1),
cleared_loans AS (UPDATE loans SET item_name = NULL WHERE user_id = $1),
closed_account AS (UPDATE credit_accounts SET status = 'closed', is_auto_pay_enabled = false WHERE user_id = $1)
UPDATE users
SET phone = NULL, full_name = NULL, email = NULL, pin_hash = NULL, erased_at = coalesce(erased_at, $2)
WHERE id = $1
