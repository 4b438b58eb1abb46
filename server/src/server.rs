//! The process: the listener, the job worker and their shutdown.

use std::io::{IsTerminal, stderr};

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio_util::sync::CancellationToken;
use tracing_subscriber::EnvFilter;

use crate::state::AppState;
use crate::{http, jobs};

/// apalis warns at each start about the order of `retry` and `concurrency`, which is deliberate.
const DEFAULT_LOG_FILTER: &str =
    "warn,apalis_core::worker::context=error,bellside_server=info,bellside_dev=info";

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
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on port {}", state.config.port))?;
    tracing::info!("listening on http://{}", listener.local_addr()?);

    // Nagle's algorithm delays a small response by 40 ms.
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });

    let shutdown = CancellationToken::new();
    // Given a bare router, axum copies every route for each connection: 0.7 MB with these routes.
    let service = http::build_router(state.clone()).into_make_service();
    let server =
        axum::serve(listener, service).with_graceful_shutdown(shutdown.clone().cancelled_owned());
    tokio::try_join!(
        async { Ok(server.await?) },
        jobs::run_worker(state, shutdown.clone()),
        async {
            wait_for_shutdown_signal().await?;
            tracing::info!("shutting down");
            shutdown.cancel();
            Ok(())
        },
    )?;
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
