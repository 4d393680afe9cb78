use crate::DevState;

pub async fn seed_stores(_state: &DevState) -> anyhow::Result<()> {
    Ok(())
}
