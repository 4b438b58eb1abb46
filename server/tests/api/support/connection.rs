use std::time::Duration;

use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use super::TestUser;
use super::process::ServerProcess;

/// Longer than each of the server's own timeouts.
const READ_TIMEOUT: Duration = Duration::from_secs(120);
const UPLOAD_START: &str = "--B\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n%PDF-1.7\n";
pub const UPLOAD_END: &str = "\r\n--B--\r\n";

/// A TCP connection, for requests that stop halfway or stay open.
pub struct Connection {
    stream: TcpStream,
    received: Vec<u8>,
}

impl Connection {
    pub async fn send_text(&mut self, text: &str) {
        self.stream.write_all(text.as_bytes()).await.unwrap();
    }

    /// Panics if the connection ends before the server has sent `expected_text`.
    pub async fn expect_text(&mut self, expected_text: &str) {
        while !String::from_utf8_lossy(&self.received).contains(expected_text) {
            let read = tokio::time::timeout(READ_TIMEOUT, self.stream.read_buf(&mut self.received));
            let byte_count = read.await.map_or(0, Result::unwrap);
            let received = String::from_utf8_lossy(&self.received);
            assert!(byte_count > 0, "expected {expected_text:?} in {received:?}");
        }
    }
}

impl ServerProcess {
    pub async fn open_connection(&self, text: &str) -> Connection {
        let mut connection = Connection {
            stream: TcpStream::connect(self.get_address()).await.unwrap(),
            received: Vec::new(),
        };
        connection.send_text(text).await;
        connection
    }

    /// Sends all of an upload but `UPLOAD_END`.
    pub async fn begin_upload(&self, educator: &TestUser) -> Connection {
        self.open_connection(&format!(
            "POST /api/media HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer {}\r\n\
             Content-Type: multipart/form-data; boundary=B\r\nContent-Length: {}\r\n\r\n{UPLOAD_START}",
            educator.token,
            UPLOAD_START.len() + UPLOAD_END.len(),
        ))
        .await
    }

    pub async fn open_websocket(&self, user: &TestUser, path: &str) -> Connection {
        let handshake = format!(
            "GET /api{path} HTTP/1.1\r\nHost: test\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\
             Sec-WebSocket-Version: 13\r\nSec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==\r\n\
             Sec-WebSocket-Protocol: bellside.changes, bearer.{}\r\n\r\n",
            user.token,
        );
        let mut connection = self.open_connection(&handshake).await;
        connection.expect_text("101 Switching Protocols").await;
        connection
    }
}
