use crate::support::TestApp;

#[tokio::test]
async fn failed_job_is_kept_for_a_later_retry() {
    let app = TestApp::start().await;
    sqlx::query("INSERT INTO jobs (kind, payload, run_at) VALUES ('unregistered', 'null', $1)")
        .bind(app.state.now())
        .execute(&app.state.pool)
        .await
        .unwrap();
    app.run_jobs().await;
    let query = sqlx::query_scalar("SELECT failure_count FROM jobs WHERE kind = 'unregistered'");
    let failure_count: i32 = query.fetch_one(&app.state.pool).await.unwrap();
    assert_eq!(failure_count, 1);
}

#[tokio::test]
async fn replicas_share_one_row_per_recurring_job() {
    let app = TestApp::start().await;
    app.start_replica().await;
    let query =
        sqlx::query_scalar("SELECT count(*) FROM jobs WHERE kind = 'delete_expired_credentials'");
    let row_count: i64 = query.fetch_one(&app.state.pool).await.unwrap();
    assert_eq!(row_count, 1);
}
