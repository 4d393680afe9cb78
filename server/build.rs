fn main() {
    // `sqlx::migrate!` does not detect new files by itself.
    println!("cargo::rerun-if-changed=migrations");
}
