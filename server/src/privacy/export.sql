-- Every record about the borrower $1. Amounts are cast to text, so that no reader rounds them.
SELECT json_build_object(
    'user', (
        SELECT json_build_object('phone', phone, 'fullName', full_name, 'email', email, 'language', language,
            'isPushEnabled', is_push_enabled, 'isEmailEnabled', is_email_enabled, 'kycStatus', kyc_status,
            'deletionRequestedAt', deletion_requested_at, 'createdAt', created_at)
        FROM users WHERE id = $1
    ),
    'application', (
        SELECT json_build_object('birthDate', birth_date, 'citizenship', citizenship,
            'localityCode', locality_code, 'idType', id_type, 'idNumber', id_number_masked,
            'monthlyIncome', monthly_income::text, 'incomeSource', income_source, 'employer', employer,
            'latitude', latitude, 'longitude', longitude, 'grade', grade, 'scoreFactors', score_factors,
            'reasons', reasons, 'rejectionNote', rejection_note, 'submittedAt', submitted_at, 'decidedAt', decided_at)
        FROM profiles WHERE user_id = $1
    ),
    'creditAccount', (
        SELECT json_build_object('status', status, 'creditLimit', credit_limit::text,
            'usedCredit', used_credit::text, 'walletBalance', wallet_balance::text,
            'cashbackTotal', cashback_total::text, 'isAutoPayEnabled', is_auto_pay_enabled)
        FROM credit_accounts WHERE user_id = $1
    ),
    'photos', ARRAY(
        SELECT json_build_object('kind', coalesce(kind, 'chat'), 'createdAt', created_at)
        FROM photos LEFT JOIN kyc_photos ON photo_id = id WHERE photos.user_id = $1 ORDER BY created_at
    ),
    'payoutAccounts', ARRAY(
        SELECT json_build_object('institution', institution, 'accountNumber', account_number_masked,
            'createdAt', created_at, 'removedAt', removed_at)
        FROM payout_accounts WHERE user_id = $1 ORDER BY id
    ),
    'loans', ARRAY(
        SELECT json_build_object('id', loans.id, 'product', product, 'state', state, 'storeName', stores.name,
            'itemName', item_name, 'principal', principal::text, 'downPayment', down_payment::text,
            'processingFee', processing_fee::text, 'monthlyRate', monthly_rate::text, 'createdAt', created_at,
            'disbursedAt', disbursed_at, 'endedAt', ended_at,
            'installments', ARRAY(
                SELECT json_build_object('dueDate', due_date,
                    'amountDue', (fee_due + interest_due + principal_due)::text,
                    'amountPaid', (fee_paid + interest_paid + principal_paid)::text,
                    'cashback', cashback::text, 'paidAt', paid_at)
                FROM installments WHERE loan_id = loans.id ORDER BY seq
            ))
        FROM loans LEFT JOIN stores ON stores.id = store_id WHERE user_id = $1 ORDER BY loans.id
    ),
    'payments', ARRAY(
        SELECT json_build_object('loanId', loan_id, 'method', method, 'status', status, 'amount', amount::text,
            'amountPaid', amount_paid::text, 'receiptNumber', receipt_number, 'createdAt', created_at,
            'paidAt', paid_at)
        FROM payments WHERE user_id = $1 ORDER BY id
    ),
    'disbursements', ARRAY(
        SELECT json_build_object('loanId', loan_id, 'status', status, 'amount', amount::text, 'createdAt', created_at)
        FROM disbursements WHERE user_id = $1 ORDER BY id
    ),
    'creditPurchases', ARRAY(
        SELECT json_build_object('merchantName', merchant_name, 'status', status, 'amount', amount::text,
            'createdAt', created_at)
        FROM credit_purchases WHERE user_id = $1 ORDER BY id
    ),
    'walletEntries', ARRAY(
        SELECT json_build_object('kind', kind, 'amount', amount::text, 'balanceAfter', balance_after::text,
            'createdAt', created_at)
        FROM wallet_entries WHERE user_id = $1 ORDER BY id
    ),
    'flexiChanges', ARRAY(
        SELECT json_build_object('loanId', loan_id, 'kind', kind, 'fee', fee::text, 'createdAt', flexi_changes.created_at)
        FROM flexi_changes JOIN loans ON loans.id = loan_id WHERE loans.user_id = $1 ORDER BY flexi_changes.created_at
    ),
    'notifications', ARRAY(
        SELECT json_build_object('kind', kind, 'amount', amount::text, 'createdAt', created_at, 'readAt', read_at)
        FROM notifications WHERE user_id = $1 ORDER BY id
    ),
    'chatMessages', ARRAY(
        SELECT json_build_object('isFromAgent', is_from_agent, 'body', body, 'sentAt', sent_at)
        FROM chat_messages WHERE borrower_id = $1 ORDER BY seq
    ),
    'agentAccess', ARRAY(
        SELECT json_build_object('action', action, 'createdAt', created_at)
        FROM audit_entries WHERE borrower_id = $1 ORDER BY created_at
    )
) AS "records!: Json<Box<RawValue>>"
