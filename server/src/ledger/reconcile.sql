WITH net_debits AS (
    SELECT user_id, loan_id, side.account, sum(side.amount) AS amount
    FROM postings,
        LATERAL (VALUES (debit_account, amount), (credit_account, -amount)) AS side (account, amount)
    GROUP BY user_id, loan_id, side.account
),
ledger (balance_name, owner_id, amount) AS (
    SELECT name, user_id, -amount
    FROM net_debits, unnest(ARRAY['wallet_balance', 'wallet_history']) AS name WHERE account = 'wallet'
    UNION ALL
    SELECT 'used_credit', user_id, amount FROM net_debits WHERE account IN ('loan_principal', 'credit_hold')
    UNION ALL
    SELECT 'cashback_total', user_id, amount FROM net_debits WHERE account = 'cashback_expense'
    UNION ALL
    SELECT account, user_id, amount FROM net_debits WHERE account = 'credit_hold'
    UNION ALL
    SELECT account, coalesce(loan_id, user_id), amount
    FROM net_debits WHERE account IN ('loan_principal', 'loan_charges')
),
stored (balance_name, owner_id, amount) AS (
    SELECT balance.name, user_id, balance.amount
    FROM credit_accounts,
        LATERAL (
            VALUES ('wallet_balance', wallet_balance), ('used_credit', used_credit), ('cashback_total', cashback_total)
        ) AS balance (name, amount)
    UNION ALL
    SELECT 'wallet_history', user_id, amount FROM wallet_entries
    UNION ALL
    SELECT 'credit_hold', user_id, amount FROM credit_purchases WHERE status = 'pending'
    UNION ALL
    SELECT balance.name, loan_id, balance.amount
    FROM installments JOIN loans ON loans.id = loan_id,
        LATERAL (
            VALUES ('loan_principal', principal_due - principal_paid),
                ('loan_charges', fee_due + interest_due - fee_paid - interest_paid)
        ) AS balance (name, amount)
    WHERE state <> 'cancelled'
)
SELECT balance_name AS "balance_name!", owner_id AS "owner_id!",
    sum(stored) AS "stored!: Money", sum(ledger) AS "ledger!: Money"
FROM (
    SELECT balance_name, owner_id, amount AS stored, 0 AS ledger FROM stored
    UNION ALL
    SELECT balance_name, owner_id, 0, amount FROM ledger
) AS balances
GROUP BY balance_name, owner_id
HAVING sum(stored) <> sum(ledger)
