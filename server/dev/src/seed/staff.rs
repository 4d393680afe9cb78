use crate::DevState;

pub async fn seed_staff(_state: &DevState) -> anyhow::Result<()> {
    Ok(())
}
