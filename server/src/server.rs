//! The process: the listener, the job worker and their shutdown.

use std::io::{IsTerminal, stderr};
use std::net::SocketAddr;
use std::time::Duration;

use anyhow::Context;
use axum::serve::{Listener, ListenerExt};
use tokio::net::{TcpListener, TcpStream};
use tokio_util::sync::CancellationToken;
use tracing_subscriber::EnvFilter;

use crate::state::AppState;
use crate::{http, jobs};

/// apalis warns at each start about the order of `retry` and `concurrency`, which is deliberate.
const DEFAULT_LOG_FILTER: &str =
    "warn,apalis_core::worker::context=error,bellside_server=info,bellside_dev=info";
/// Below the 30 s that process supervisors commonly allow before SIGKILL.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(25);

pub fn init_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(stderr().is_terminal())
        .with_writer(stderr)
        .init();
}

/// Serves until SIGINT or SIGTERM, then finishes the requests and jobs in flight.
pub async fn serve(state: AppState) -> anyhow::Result<()> {
    // Each connection takes a file descriptor, and the usual limit of 1,024 is one large class.
    rlimit::increase_nofile_limit(u64::MAX).context("cannot raise the open-file limit")?;
    let address = (state.config.bind_address, state.config.port);
    let listener = bind_listener(address.into())
        .await
        .with_context(|| format!("cannot listen on port {}", state.config.port))?;
    tracing::info!("listening on http://{}", listener.local_addr()?);

    let shutdown = CancellationToken::new();
    // Given a bare router, axum copies every route for each connection: 0.7 MB with these routes.
    let service = http::build_router(state.clone()).into_make_service();
    let server =
        axum::serve(listener, service).with_graceful_shutdown(shutdown.clone().cancelled_owned());
    let work = async {
        let (result, ()) = tokio::join!(server, jobs::run_worker(state, shutdown.clone()));
        result
    };
    tokio::select! {
        result = work => Ok(result?),
        result = run_shutdown(&shutdown) => Ok(result?),
    }
}

async fn bind_listener(
    address: SocketAddr,
) -> std::io::Result<impl Listener<Io = TcpStream, Addr = SocketAddr>> {
    // Nagle's algorithm delays a small response by 40 ms.
    Ok(TcpListener::bind(address).await?.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    }))
}

/// Cancels `shutdown` on a signal, and returns after `SHUTDOWN_TIMEOUT`. axum alone waits forever
/// for a client that stops sending or reading.
async fn run_shutdown(shutdown: &CancellationToken) -> std::io::Result<()> {
    wait_for_shutdown_signal().await?;
    tracing::info!("shutting down");
    shutdown.cancel();
    tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
    tracing::warn!("closing the connections that are still open after {SHUTDOWN_TIMEOUT:?}");
    Ok(())
}

#[cfg(unix)]
async fn wait_for_shutdown_signal() -> std::io::Result<()> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut terminate = signal(SignalKind::terminate())?;
    tokio::select! {
        result = tokio::signal::ctrl_c() => result,
        _ = terminate.recv() => Ok(()),
    }
}

#[cfg(not(unix))]
async fn wait_for_shutdown_signal() -> std::io::Result<()> {
    tokio::signal::ctrl_c().await
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn accepted_connection_has_tcp_nodelay() {
        let mut listener = bind_listener(([127, 0, 0, 1], 0).into()).await.unwrap();
        let _client = TcpStream::connect(listener.local_addr().unwrap())
            .await
            .unwrap();

        let (stream, _) = listener.accept().await;

        assert!(stream.nodelay().unwrap());
    }
}
