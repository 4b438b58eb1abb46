use std::sync::{Arc, Mutex};
use std::time::Duration;

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

const STALL_POLL_INTERVAL: Duration = Duration::from_millis(20);

#[derive(Default)]
struct SmtpState {
    messages: Vec<String>,
    refusal: Option<&'static str>,
    recipients: Vec<String>,
    stalled_prefix: Option<&'static str>,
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
                tokio::spawn(serve_connection(stream, shared_state.clone()));
            }
        });
        Self { url, state }
    }

    /// Answers each recipient with the reply line `refusal`; `None` accepts mail again.
    pub fn set_refusal(&self, refusal: Option<&'static str>) {
        self.state.lock().unwrap().refusal = refusal;
    }

    /// Withholds the reply to each recipient that begins with `prefix`; `None` sends the replies.
    pub fn set_stalled_prefix(&self, prefix: Option<&'static str>) {
        self.state.lock().unwrap().stalled_prefix = prefix;
    }

    /// The recipient of each delivery attempt, whatever its outcome.
    pub fn list_recipients(&self) -> Vec<String> {
        self.state.lock().unwrap().recipients.clone()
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
        if let Some(recipient) = command.strip_prefix("RCPT TO:") {
            let recipient = recipient.trim_matches(['<', '>']);
            reply = find_refusal(&state, recipient).await.unwrap_or(reply);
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

async fn find_refusal(state: &Mutex<SmtpState>, recipient: &str) -> Option<&'static str> {
    state.lock().unwrap().recipients.push(recipient.to_owned());
    let get_stalled_prefix = || state.lock().unwrap().stalled_prefix;
    while get_stalled_prefix().is_some_and(|prefix| recipient.starts_with(prefix)) {
        tokio::time::sleep(STALL_POLL_INTERVAL).await;
    }
    state.lock().unwrap().refusal
}
