//! An in-memory cache of compressed public responses, with `ETag` validation.
//!
//! Each key includes the database's public revision, which every write to public data increments.
//! A response computed before a write is therefore not served after it.

use std::{
    sync::{
        Arc,
        atomic::{AtomicI64, Ordering},
    },
    time::{Duration, Instant},
};

use axum::{
    body::{Body, Bytes},
    http::{HeaderMap, HeaderValue, StatusCode, header},
    response::Response,
};
use axum_extra::headers::{ETag, HeaderMapExt, IfNoneMatch};
use chrono::{DateTime, Utc};
use futures_util::TryFutureExt;
use moka::future::Cache;
use sea_orm::{DatabaseConnection, DatabaseTransaction, DbErr};
use serde::Serialize;
use sha2::{Digest, Sha256};
use tokio::sync::{Mutex, Semaphore};

use super::content_encoding::ContentEncoding;
use crate::{
    error::{ApiError, ApiResult},
    services::content::{Expiring, get_public_revision, increment_public_revision},
};

const CAPACITY_BYTES: u64 = 4 * 1024 * 1024;
/// Approximate bookkeeping cost of an entry, so that many empty lists also fill the cache.
const ENTRY_OVERHEAD_BYTES: usize = 512;
/// Bounds the memory and CPU time of cache misses.
const MAX_CONCURRENT_LOADS: usize = 4;
/// Maximum delay before a write by another process, such as an import, becomes visible.
const REVISION_CHECK_INTERVAL: Duration = Duration::from_millis(10);

pub struct PublicCache {
    reader: DatabaseConnection,
    bodies: Cache<CacheKey, Arc<CachedBody>>,
    load_permits: Semaphore,
    revision: AtomicI64,
    next_revision_check: std::sync::RwLock<Instant>,
    /// Lets one request read the revision while the others wait for its result.
    revision_check_lock: Mutex<()>,
}

#[derive(Clone, PartialEq, Eq, Hash)]
struct CacheKey {
    revision: i64,
    resource: String,
    encoding: Option<ContentEncoding>,
}

struct CachedBody {
    bytes: Bytes,
    encoding: Option<ContentEncoding>,
    etag: ETag,
    expires_at: Option<DateTime<Utc>>,
}

impl PublicCache {
    pub fn new(reader: DatabaseConnection) -> Self {
        let bodies = Cache::builder()
            .max_capacity(CAPACITY_BYTES)
            .weigher(|key: &CacheKey, body: &Arc<CachedBody>| {
                let byte_count = key.resource.len() + body.bytes.len() + ENTRY_OVERHEAD_BYTES;
                u32::try_from(byte_count).unwrap_or(u32::MAX)
            })
            .build();
        Self {
            reader,
            bodies,
            load_permits: Semaphore::new(MAX_CONCURRENT_LOADS),
            revision: AtomicI64::default(),
            next_revision_check: Instant::now().into(),
            revision_check_lock: Mutex::default(),
        }
    }

    /// Responds with the JSON cached under `resource`. `load` is awaited only on a miss.
    pub async fn serve_json<T: Serialize + Send + 'static>(
        &self,
        headers: &HeaderMap,
        resource: impl Into<String>,
        load: impl Future<Output = ApiResult<T>>,
    ) -> ApiResult<Response> {
        let load = load.map_ok(|value| Expiring {
            value,
            expires_at: None,
        });
        self.serve_expiring_json(headers, resource, load).await
    }

    /// Like `serve_json`, for a value that also changes without a write, at its `expires_at`.
    pub async fn serve_expiring_json<T: Serialize + Send + 'static>(
        &self,
        headers: &HeaderMap,
        resource: impl Into<String>,
        load: impl Future<Output = ApiResult<Expiring<T>>>,
    ) -> ApiResult<Response> {
        let key = CacheKey {
            revision: self.get_revision().await?,
            resource: resource.into(),
            encoding: ContentEncoding::from_request_headers(headers),
        };
        match self.bodies.get(&key).await {
            Some(body) if body.is_expired() => self.bodies.invalidate(&key).await,
            Some(body) => return Ok(body.to_response(headers)),
            None => {}
        }
        // Boxing keeps the large future of a miss out of the future of every hit.
        let load_body = Box::pin(self.load_body(load, key.encoding));
        let body = self.bodies.try_get_with(key, load_body).await;
        Ok(body.map_err(Arc::unwrap_or_clone)?.to_response(headers))
    }

    /// Commits a write to public data, which every later response then includes.
    pub async fn commit_write(&self, transaction: DatabaseTransaction) -> Result<(), DbErr> {
        increment_public_revision(&transaction).await?;
        let revision = get_public_revision(&transaction).await?;
        transaction.commit().await?;
        self.advance_revision(revision);
        Ok(())
    }

    async fn load_body<T: Serialize + Send + 'static>(
        &self,
        load: impl Future<Output = ApiResult<Expiring<T>>>,
        encoding: Option<ContentEncoding>,
    ) -> ApiResult<Arc<CachedBody>> {
        let _permit = self.load_permits.acquire().await;
        let content = load.await?;
        tokio::task::spawn_blocking(move || CachedBody::new(&content, encoding))
            .await
            .map_err(ApiError::internal)?
            .map(Arc::new)
            .map_err(ApiError::internal)
    }

    async fn get_revision(&self) -> Result<i64, DbErr> {
        let request_time = Instant::now();
        let is_check_due = || request_time >= *self.next_revision_check.read().unwrap();
        if is_check_due() {
            let _guard = self.revision_check_lock.lock().await;
            if is_check_due() {
                let next_check = Instant::now() + REVISION_CHECK_INTERVAL;
                self.advance_revision(get_public_revision(&self.reader).await?);
                *self.next_revision_check.write().unwrap() = next_check;
            }
        }
        Ok(self.revision.load(Ordering::Acquire))
    }

    fn advance_revision(&self, revision: i64) {
        if self.revision.fetch_max(revision, Ordering::AcqRel) < revision {
            self.bodies.invalidate_all();
        }
    }
}

impl CachedBody {
    fn new(
        content: &Expiring<impl Serialize>,
        encoding: Option<ContentEncoding>,
    ) -> anyhow::Result<Self> {
        let json = serde_json::to_vec(&content.value)?;
        // The tag is weak because all encodings share it. It depends on the content only, so a
        // write to another list does not make phones download this one again.
        let etag = format!("W/\"{}\"", hex::encode(&Sha256::digest(&json)[..12])).parse()?;
        let bytes = match encoding {
            Some(encoding) => encoding.compress_bytes(&json)?,
            None => json,
        };
        Ok(Self {
            bytes: bytes.into_boxed_slice().into(),
            encoding,
            etag,
            expires_at: content.expires_at,
        })
    }

    fn is_expired(&self) -> bool {
        self.expires_at.is_some_and(|time| time <= Utc::now())
    }

    /// The response keeps the server's default `no-store`. The app revalidates its own copy, which
    /// it can purge; the phone's HTTP cache would retain search terms and withdrawn people.
    fn to_response(&self, request_headers: &HeaderMap) -> Response {
        let mut response = Response::new(Body::empty());
        let headers = response.headers_mut();
        headers.typed_insert(self.etag.clone());
        headers.insert(header::VARY, HeaderValue::from_static("accept-encoding"));

        let if_none_match = request_headers.typed_get::<IfNoneMatch>();
        if if_none_match.is_some_and(|tags| !tags.precondition_passes(&self.etag)) {
            *response.status_mut() = StatusCode::NOT_MODIFIED;
            return response;
        }
        let content_type = HeaderValue::from_static("application/json");
        headers.insert(header::CONTENT_TYPE, content_type);
        if let Some(encoding) = self.encoding {
            let name = HeaderValue::from_static(encoding.as_str());
            headers.insert(header::CONTENT_ENCODING, name);
        }
        *response.body_mut() = self.bytes.clone().into();
        response
    }
}
