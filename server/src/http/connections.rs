//! The accept loop. `axum::serve` has no header timeout, connection limit or shutdown deadline.

use std::{net::SocketAddr, pin::pin, time::Duration};

use axum::{Router, extract::ConnectInfo, http::Request};
use hyper::{body::Incoming, server::conn::http1, service::service_fn};
use hyper_util::rt::{TokioIo, TokioTimer};
use tokio::{
    io::AsyncWriteExt,
    net::{TcpListener, TcpStream},
    task::JoinSet,
    time::{sleep, timeout},
};
use tokio_util::sync::CancellationToken;
use tower::ServiceExt;

use super::body_timeout::MAX_BODY_DURATION;

const MAX_CONNECTION_COUNT: usize = 4096;
const MAX_HEADER_BYTES: usize = 32 * 1024;
/// After this a connection finishes its request and closes, even if the client never reads.
const MAX_CONNECTION_AGE: Duration = Duration::from_secs(600);
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);
const LINGER_TIMEOUT: Duration = Duration::from_secs(2);
const ACCEPT_RETRY_DELAY: Duration = Duration::from_millis(200);

/// Serves until `shutdown` is cancelled, then lets the requests in progress finish.
pub async fn serve_connections(
    listener: TcpListener,
    app: Router,
    header_timeout: Duration,
    shutdown: CancellationToken,
) {
    let mut connections = JoinSet::new();
    loop {
        let accepted = tokio::select! {
            () = shutdown.cancelled() => break,
            Some(_) = connections.join_next() => continue,
            accepted = listener.accept(), if connections.len() < MAX_CONNECTION_COUNT => accepted,
        };
        match accepted {
            Ok((stream, peer)) => {
                let (app, shutdown) = (app.clone(), shutdown.clone());
                connections.spawn(serve_connection(
                    stream,
                    peer,
                    app,
                    header_timeout,
                    shutdown,
                ));
            }
            Err(error) => {
                tracing::error!("cannot accept a connection: {error}");
                sleep(ACCEPT_RETRY_DELAY).await;
            }
        }
    }
    drop(listener);
    let drain = async { while connections.join_next().await.is_some() {} };
    if timeout(SHUTDOWN_TIMEOUT, drain).await.is_err() {
        tracing::warn!(
            "closing {} connections after the shutdown timeout",
            connections.len()
        );
    }
}

/// I/O errors are ignored here: they mean that the client is gone, which needs no action or log.
async fn serve_connection(
    mut stream: TcpStream,
    peer: SocketAddr,
    app: Router,
    header_timeout: Duration,
    shutdown: CancellationToken,
) {
    let _ = stream.set_nodelay(true);
    let service = service_fn(move |mut request: Request<Incoming>| {
        request.extensions_mut().insert(ConnectInfo(peer));
        app.clone().oneshot(request)
    });
    // Each poll of a token locks it, so a shared token would be contended on every request.
    let shutdown = shutdown.child_token();
    {
        let connection = http1::Builder::new()
            .timer(TokioTimer::new())
            .header_read_timeout(header_timeout)
            .max_buf_size(MAX_HEADER_BYTES)
            .serve_connection(TokioIo::new(&mut stream), service);
        let mut connection = pin!(connection);
        tokio::select! {
            _ = connection.as_mut() => {}
            _ = timeout(MAX_CONNECTION_AGE, shutdown.cancelled()) => {
                connection.as_mut().graceful_shutdown();
                let _ = timeout(MAX_BODY_DURATION, connection).await;
                return;
            }
        }
    }
    // Closing with unread input resets the connection, and the client would miss a 413 or 503.
    let _ = stream.shutdown().await;
    let _ = timeout(
        LINGER_TIMEOUT,
        tokio::io::copy(&mut stream, &mut tokio::io::sink()),
    )
    .await;
}
