//! Cuts off a stalled request body, yet lets a photo arrive over a slow mobile connection.

use std::time::Duration;

use axum::{body::Body, extract::Request, middleware::Next, response::Response};
use futures_util::{StreamExt, stream};
use tokio::time::{Instant, timeout_at};
use tokio_util::sync::CancellationToken;

use crate::error::{ApiError, ApiResult, ErrorCode};

pub const MAX_BODY_DURATION: Duration = Duration::from_secs(600);
/// Each received byte extends the deadline by this much: a minimum rate of 1,000 bytes a second.
const EXTENSION_PER_BYTE: Duration = Duration::from_millis(1);

pub async fn run_with_body_timeout(
    request: Request,
    next: Next,
    idle_timeout: Duration,
) -> ApiResult<Response> {
    let timeout_signal = CancellationToken::new();
    let request = request.map(|body| apply_deadline(body, idle_timeout, timeout_signal.clone()));
    let response = next.run(request).await;
    if timeout_signal.is_cancelled() {
        return Err(ApiError::new(
            ErrorCode::RequestTimeout,
            "the body arrived too slowly",
        ));
    }
    Ok(response)
}

fn apply_deadline(body: Body, idle_timeout: Duration, timeout_signal: CancellationToken) -> Body {
    let final_deadline = Instant::now() + MAX_BODY_DURATION;
    let initial_state = (
        body.into_data_stream(),
        Instant::now() + idle_timeout,
        timeout_signal,
    );
    Body::from_stream(stream::try_unfold(
        initial_state,
        move |(mut chunks, deadline, timeout_signal)| async move {
            let result = timeout_at(deadline, chunks.next()).await;
            let next_chunk = result
                .inspect_err(|_| timeout_signal.cancel())
                .map_err(axum::Error::new)?;
            let Some(chunk) = next_chunk.transpose()? else {
                return Ok::<_, axum::Error>(None);
            };
            let deadline = (deadline + EXTENSION_PER_BYTE * chunk.len() as u32)
                .min(Instant::now() + idle_timeout)
                .min(final_deadline);
            Ok(Some((chunk, (chunks, deadline, timeout_signal))))
        },
    ))
}
