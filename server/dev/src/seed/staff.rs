use gaan_server::auth::Role;

use super::register_login;
use crate::{
    DevState,
    staff::{StaffOptions, create_staff},
};

pub async fn seed_staff(state: &DevState) -> anyhow::Result<()> {
    let online_store_id =
        sqlx::query_scalar("SELECT id FROM stores WHERE NOT is_in_store ORDER BY id LIMIT 1")
            .fetch_one(&state.app.pool)
            .await?;
    let logins = [
        ("Agent", "+639170000090", Role::Agent, None),
        ("Cashier", "+639170000091", Role::Cashier, None),
        (
            "Online store",
            "+639170000092",
            Role::Cashier,
            Some(online_store_id),
        ),
    ];
    for (label, phone, role, store_id) in logins {
        let options = StaffOptions {
            store_id,
            phone: Some(phone.to_owned()),
            ..StaffOptions::new(role)
        };
        create_staff(state, options).await?;
        let role_name = if role == Role::Agent {
            "agent"
        } else {
            "cashier"
        };
        register_login(state, label, phone, role_name, None).await?;
    }
    Ok(())
}
