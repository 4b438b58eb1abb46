use std::net::SocketAddr;
use std::process::{Child, Command, ExitStatus};
use std::sync::Mutex;

use reqwest::{Client, Method, RequestBuilder};
use sqlx::ConnectOptions;
use tempfile::NamedTempFile;

use super::{TestApp, wait_until};

/// Identifies the database connections of server processes in `pg_stat_activity`.
pub const APPLICATION_NAME: &str = "server-process";
const LISTENING_MESSAGE: &str = "listening on http://";

/// The production binary on a free loopback port. It is killed on drop.
pub struct ServerProcess {
    child: Mutex<Child>,
    log_file: NamedTempFile,
}

impl TestApp {
    /// The process shares this app's database, media directory, SMTP server and token secret.
    pub async fn start_process(&self) -> ServerProcess {
        self.start_process_with_log_filter("warn,bellside_server=info")
            .await
    }

    pub async fn start_process_with_log_filter(&self, log_filter: &str) -> ServerProcess {
        let config = &self.state.config;
        let log_file = NamedTempFile::new().unwrap();
        let child = Command::new(env!("CARGO_BIN_EXE_bellside-server"))
            .args(["serve", "--bind-address=127.0.0.1", "--port=0"])
            .env_clear()
            .env(
                "DATABASE_URL",
                self.pool.connect_options().to_url_lossy().as_str(),
            )
            .env("DATABASE_POOL_SIZE", "5")
            .env("MAIL_SENDER", config.mail.mail_sender.to_string())
            .env("MEDIA_DIRECTORY", &config.media_directory)
            .env("PGAPPNAME", APPLICATION_NAME)
            .env("PUBLIC_URL", config.public_url.as_str())
            .env("RUST_LOG", log_filter)
            .env("SMTP_URL", &config.mail.smtp_url)
            .env("TOKEN_SECRET", &config.token_secret)
            .stderr(log_file.reopen().unwrap())
            .spawn();
        let process = ServerProcess {
            child: Mutex::new(child.unwrap()),
            log_file,
        };
        process.wait_for_log(LISTENING_MESSAGE).await;
        // A response shows that the start-up is over.
        process
            .build_request(Method::GET, "/health")
            .send()
            .await
            .unwrap();
        process
    }
}

impl ServerProcess {
    pub fn get_address(&self) -> SocketAddr {
        let log = self.read_log();
        let (_, rest) = log.split_once(LISTENING_MESSAGE).unwrap();
        rest.lines().next().unwrap().parse().unwrap()
    }

    /// `path` omits the `/api` prefix.
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let client = Client::builder().no_proxy().build().unwrap();
        client.request(method, format!("http://{}/api{path}", self.get_address()))
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(&self.log_file).unwrap()
    }

    pub async fn wait_for_log(&self, text: &str) {
        wait_until(async || self.read_log().contains(text)).await;
    }

    /// Sends SIGTERM, and returns once the process has received it.
    pub async fn begin_shutdown(&self) {
        let command = format!("kill -TERM {}", self.child.lock().unwrap().id());
        Command::new("sh").args(["-c", &command]).status().unwrap();
        self.wait_for_log("shutting down").await;
    }

    pub async fn wait_for_exit(&self) -> ExitStatus {
        let get_status = || self.child.lock().unwrap().try_wait().unwrap();
        wait_until(async || get_status().is_some()).await;
        get_status().unwrap()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        let child = self.child.get_mut().unwrap();
        child.kill().unwrap();
        child.wait().unwrap();
    }
}
