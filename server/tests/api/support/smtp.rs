use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

#[derive(Default)]
struct SmtpState {
    messages: Vec<String>,
    refusal: Option<&'static str>,
    connection_count: usize,
}

/// An SMTP server on a free loopback port that keeps what it receives.
pub struct TestSmtpServer {
    pub url: String,
    state: Arc<Mutex<SmtpState>>,
}

impl TestSmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let state = Arc::<Mutex<SmtpState>>::default();
        let shared_state = state.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                shared_state.lock().unwrap().connection_count += 1;
                tokio::spawn(serve_connection(stream, shared_state.clone()));
            }
        });
        Self { url, state }
    }

    /// Answers each recipient with the reply line `refusal`; `None` accepts mail again.
    pub fn set_refusal(&self, refusal: Option<&'static str>) {
        self.state.lock().unwrap().refusal = refusal;
    }

    pub fn get_connection_count(&self) -> usize {
        self.state.lock().unwrap().connection_count
    }

    /// The raw messages, with quoted-printable's soft line breaks removed.
    pub fn list_messages(&self) -> Vec<String> {
        self.state.lock().unwrap().messages.clone()
    }
}

async fn serve_connection(stream: TcpStream, state: Arc<Mutex<SmtpState>>) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 Ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        let mut reply = "250 OK";
        if command.starts_with("RCPT") {
            reply = state.lock().unwrap().refusal.unwrap_or(reply);
        } else if command == "DATA" {
            writer.write_all(b"354 Continue\r\n").await?;
            let mut message = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message += &format!("{line}\n");
            }
            let message = message.replace("=\n", "");
            state.lock().unwrap().messages.push(message);
        }
        writer.write_all(format!("{reply}\r\n").as_bytes()).await?;
    }
    Ok(())
}
