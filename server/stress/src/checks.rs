//! The invariants, other than the gateway's tally.

use std::collections::HashSet;

use anyhow::ensure;
use chrono::{DateTime, NaiveDate, Utc};
use gaan_server::{
    AppState,
    domain::{
        calendar::{add_days, to_business_date},
        money::Money,
    },
    ledger::reconcile_ledger,
};
use serde_json::Value;
use sqlx::PgPool;
use uuid::Uuid;

use crate::{actor::Actor, gateway::Tally, journal::Resource, world::World};

/// Holds at any instant, so it can run under load.
pub async fn check_balances(pool: &PgPool) -> anyhow::Result<()> {
    let differences = reconcile_ledger(pool).await?;
    ensure!(differences.is_empty(), "reconcile found {differences:?}");
    let query = sqlx::query_scalar("SELECT user_id FROM credit_accounts WHERE wallet_balance < 0");
    let user_ids: Vec<Uuid> = query.fetch_all(pool).await?;
    ensure!(
        user_ids.is_empty(),
        "wallet_balance is negative for {user_ids:?}"
    );
    Ok(())
}

/// Recounts the tier and streak from due dates and payment times. It uses neither the server's
/// reward rules, nor its derived columns, nor its checkpoint.
pub async fn check_standing(world: &World, actor: &Actor) -> anyhow::Result<()> {
    let installments: Vec<(NaiveDate, NaiveDate, Option<DateTime<Utc>>)> = sqlx::query_as(
        "SELECT due_date, earliest_step_date, paid_at FROM loans JOIN installments ON loan_id = id
         WHERE loans.user_id = $1 AND disbursed_at IS NOT NULL AND state <> 'cancelled' AND NOT is_cooled_off",
    )
    .bind(actor.borrower.user_id)
    .fetch_all(&world.dev.app.pool)
    .await?;
    let mut events: Vec<_> = installments
        .into_iter()
        .map(
            |(due_date, earliest_step_date, paid_at)| match paid_at.map(to_business_date) {
                Some(paid_date) if paid_date <= due_date => {
                    (paid_date.max(earliest_step_date), true)
                }
                _ => (add_days(due_date, 1), false),
            },
        )
        .filter(|&(date, _)| date <= world.dev.app.today())
        .collect();
    events.sort_unstable();

    let (mut tier, mut streak) = (1, 0);
    for (_, is_on_time) in events {
        streak = if is_on_time { streak + 1 } else { 0 };
        if is_on_time && streak % 3 == 0 && tier < 5 {
            tier += 1;
        }
    }
    let account: Value = world.client.get(&actor.borrower.token, "/account").await?;
    ensure!(
        account["tier"] == tier && account["onTimeStreak"] == streak,
        "the recount for {} gives tier {tier} and streak {streak}, and the account is {account}",
        actor.borrower.user_id,
    );
    world.journal.record_event("standing_recounted");
    Ok(())
}

/// Returns the kinds of work that still wait for the gateway or a worker, with their counts.
pub async fn count_unfinished_work(state: &AppState) -> sqlx::Result<Vec<(String, i64)>> {
    sqlx::query_as(
        "SELECT name, count(*) FROM (
             SELECT 'pending payment' FROM payments WHERE status = 'pending'
             UNION ALL SELECT 'disbursement being sent' FROM disbursements WHERE status = 'sending'
             UNION ALL SELECT 'pending credit purchase' FROM credit_purchases WHERE status = 'pending'
             UNION ALL SELECT concat_ws(': ', kind, last_error) FROM jobs WHERE run_at <= $1 OR failure_count > 0
         ) AS work (name) GROUP BY name",
    )
    .bind(state.now())
    .fetch_all(&state.pool)
    .await
}

/// Call it once no work is in progress.
pub async fn check_final_state(world: &World, tally: &mut Tally) -> anyhow::Result<()> {
    let pool = &world.dev.app.pool;
    check_balances(pool).await?;
    tally.compare_with_ledger(pool).await?;
    tally.check_complete()?;
    let moved = tally.sum_moved();
    println!(
        "\nthe gateway took {} and sent {}, as the ledger has it",
        moved.received, moved.sent
    );
    check_acknowledged_ids(world).await?;
    check_payments_posted_once(pool).await?;
    check_loans_paid_out_once(pool, tally).await?;
    print_outcomes(pool).await
}

/// Each request was repeated until it had an answer, so the stored rows are exactly those acknowledged.
async fn check_acknowledged_ids(world: &World) -> anyhow::Result<()> {
    let queries = [
        (
            Resource::Payment,
            "SELECT id FROM payments WHERE NOT is_auto_pay",
        ),
        (
            Resource::Loan,
            "SELECT id FROM loans WHERE product <> 'credit'",
        ),
        (Resource::CreditPurchase, "SELECT id FROM credit_purchases"),
        (
            Resource::Withdrawal,
            "SELECT id FROM disbursements WHERE kind = 'withdrawal'",
        ),
    ];
    for (resource, query) in queries {
        let stored_ids = HashSet::from_iter(
            sqlx::query_scalar::<_, Uuid>(query)
                .fetch_all(&world.dev.app.pool)
                .await?,
        );
        let acknowledged_ids = world.journal.list_acknowledged_ids(resource);
        let lost_ids: Vec<_> = acknowledged_ids.difference(&stored_ids).collect();
        let extra_ids: Vec<_> = stored_ids.difference(&acknowledged_ids).collect();
        ensure!(
            lost_ids.is_empty() && extra_ids.is_empty(),
            "{resource:?}: lost {lost_ids:?}, never acknowledged {extra_ids:?}"
        );
        println!(
            "{resource:?}: {} acknowledged, each stored once",
            stored_ids.len()
        );
    }
    Ok(())
}

/// The tally covers gateway payments. This covers those from the wallet.
async fn check_payments_posted_once(pool: &PgPool) -> anyhow::Result<()> {
    let payment_ids: Vec<Uuid> = sqlx::query_scalar(
        "SELECT payments.id FROM payments LEFT JOIN postings ON reference_id = payments.id AND kind = 'repayment'
         WHERE method = 'wallet' GROUP BY payments.id
         HAVING count(DISTINCT journal_entry_id) > 1
             OR coalesce(sum(postings.amount), 0) > payments.amount
             OR coalesce(sum(postings.amount), 0) < payments.amount - (breakdown ->> 'excess')::numeric",
    )
    .fetch_all(pool)
    .await?;
    ensure!(
        payment_ids.is_empty(),
        "wallet payments {payment_ids:?} are not posted exactly once"
    );
    Ok(())
}

/// A store's retry can add a payout only if the gateway sent one that it had declared failed.
async fn check_loans_paid_out_once(pool: &PgPool, tally: &Tally) -> anyhow::Result<()> {
    let loans: Vec<(Uuid, bool, Money, Vec<Uuid>)> = sqlx::query_as(
        "SELECT id, disbursed_at IS NOT NULL, principal - down_payment - processing_fee,
             ARRAY(SELECT id FROM disbursements WHERE loan_id = loans.id)
         FROM loans WHERE product <> 'credit'",
    )
    .fetch_all(pool)
    .await?;
    let (mut payout_count, mut overpaid_store_count) = (0, 0);
    for (loan_id, is_disbursed, net_proceeds, references) in loans {
        let payouts: Vec<_> = references
            .into_iter()
            .filter_map(|reference| tally.find_payout(reference))
            .collect();
        ensure!(
            is_disbursed != payouts.is_empty()
                && payouts.iter().all(|&(amount, _)| amount == net_proceeds)
                && payouts.iter().filter(|(_, has_failed)| !has_failed).count() <= 1,
            "loan {loan_id} with is_disbursed {is_disbursed} and net_proceeds {net_proceeds} has payouts {payouts:?}"
        );
        payout_count += payouts.len();
        overpaid_store_count += usize::from(payouts.len() > 1);
    }
    println!(
        "{payout_count} loan payouts; {overpaid_store_count} stores were also sent one that the gateway had declared failed"
    );
    Ok(())
}

/// Shows that the run reached the states that no single request produces.
async fn print_outcomes(pool: &PgPool) -> anyhow::Result<()> {
    let outcomes: Vec<(String, i64)> = sqlx::query_as(
        "SELECT name, count(*) FROM (
             SELECT concat_ws('_', product, 'loan', state, CASE WHEN is_cooled_off THEN 'cooled' END) FROM loans
             UNION ALL SELECT 'auto_payment' FROM payments WHERE is_auto_pay
             UNION ALL SELECT 'payment_' || failure_reason FROM payments WHERE status = 'failed'
             UNION ALL SELECT 'purchase_ended_' || cancellation_reason FROM purchases WHERE cancellation_reason IS NOT NULL
             UNION ALL SELECT kind || '_payout_' || status FROM disbursements
             UNION ALL SELECT CASE WHEN is_on_time THEN 'installment_on_time' ELSE 'installment_late' END
                 FROM installments WHERE paid_at IS NOT NULL AND reward_date IS NOT NULL
         ) AS outcomes (name) GROUP BY name ORDER BY name",
    )
    .fetch_all(pool)
    .await?;
    println!();
    for (name, count) in outcomes {
        println!("{name:<32}{count:>9}");
    }
    Ok(())
}
