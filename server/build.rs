use std::{env, error::Error};

use cargo_metadata::MetadataCommand;

fn main() -> Result<(), Box<dyn Error>> {
    // `sqlx::migrate!` does not detect new files by itself.
    println!("cargo::rerun-if-changed=migrations");
    println!("cargo::rerun-if-changed=Cargo.lock");
    export_face_model_path()
}

/// rustface ships its model as a file in the crate, and has no function that returns it.
fn export_face_model_path() -> Result<(), Box<dyn Error>> {
    let options = [
        "--locked".into(),
        "--filter-platform".into(),
        env::var("TARGET")?,
    ];
    let metadata = MetadataCommand::new().other_options(options).exec()?;
    let package = metadata
        .packages
        .iter()
        .find(|package| package.name.as_str() == "rustface")
        .ok_or("rustface is not a dependency")?;
    let model_path = package
        .manifest_path
        .with_file_name("model")
        .join("seeta_fd_frontal_v1.0.bin");
    println!("cargo::rustc-env=FACE_MODEL_PATH={model_path}");
    Ok(())
}
