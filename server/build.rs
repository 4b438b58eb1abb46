fn main() {
    // `sqlx::migrate!` embeds the directory, and Cargo does not track new files in it.
    println!("cargo:rerun-if-changed=migrations");
}
