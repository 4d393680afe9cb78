use std::process::Command;

#[test]
fn short_simulation_passes_every_check() {
    let output = Command::new(env!("CARGO_BIN_EXE_gaan-stress"))
        .args(["simulate", "--seed", "1", "--operations", "2000"])
        .output()
        .unwrap();
    let (stdout, stderr) = (
        String::from_utf8_lossy(&output.stdout),
        String::from_utf8_lossy(&output.stderr),
    );
    assert!(output.status.success(), "{stdout}{stderr}");
}
