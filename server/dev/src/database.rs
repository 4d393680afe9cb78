//! Creates and migrates a development or test database.

use anyhow::Context;
use gaan_server::database::{MIGRATOR, connect_pool};
use sqlx::{PgPool, Postgres, migrate::MigrateDatabase};

const DEV_SCHEMA: &str = "
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.clock AS SELECT 0::bigint AS offset_microseconds;
    CREATE TABLE IF NOT EXISTS dev.objects (key text PRIMARY KEY, content bytea NOT NULL);
    CREATE TABLE IF NOT EXISTS dev.logins (
        id serial PRIMARY KEY, label text NOT NULL, phone text NOT NULL, role text NOT NULL, pin text
    )";

pub async fn prepare_database(database_url: &str, pool_size: u32) -> anyhow::Result<PgPool> {
    let exists = Postgres::database_exists(database_url).await.context(
        "PostgreSQL is unreachable at DATABASE_URL. Start it, or set DATABASE_URL to its address",
    )?;
    if !exists {
        Postgres::create_database(database_url)
            .await
            .context("cannot create the database in DATABASE_URL")?;
    }
    let pool = connect_pool(database_url.parse()?, pool_size).await?;
    MIGRATOR.run(&pool).await?;
    sqlx::raw_sql(DEV_SCHEMA).execute(&pool).await?;
    Ok(pool)
}
