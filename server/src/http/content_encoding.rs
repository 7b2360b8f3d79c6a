//! Negotiates and applies the `Content-Encoding` of cached responses.

use std::io::{self, Write};

use axum::http::{HeaderMap, header::ACCEPT_ENCODING};
use brotli::enc::BrotliEncoderParams;
use flate2::{Compression, write::GzEncoder};

/// The encoder's hash table doubles with each quality level and takes 2 MiB at this one.
const BROTLI_QUALITY: i32 = 6;
const BROTLI_WINDOW_BITS: i32 = 19;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum ContentEncoding {
    Brotli,
    Gzip,
}

impl ContentEncoding {
    /// Returns the most compact encoding that the request accepts.
    pub fn from_request_headers(headers: &HeaderMap) -> Option<Self> {
        let accept_encoding = headers.get(ACCEPT_ENCODING)?.to_str().ok()?;
        [Self::Brotli, Self::Gzip]
            .into_iter()
            .find(|encoding| encoding.is_accepted_by(accept_encoding))
    }

    pub fn as_str(self) -> &'static str {
        match self {
            Self::Brotli => "br",
            Self::Gzip => "gzip",
        }
    }

    pub fn compress_bytes(self, mut input: &[u8]) -> io::Result<Vec<u8>> {
        match self {
            Self::Brotli => {
                let parameters = BrotliEncoderParams {
                    quality: BROTLI_QUALITY,
                    lgwin: BROTLI_WINDOW_BITS,
                    ..Default::default()
                };
                let mut output = Vec::new();
                brotli::BrotliCompress(&mut input, &mut output, &parameters)?;
                Ok(output)
            }
            Self::Gzip => {
                let mut encoder = GzEncoder::new(Vec::new(), Compression::best());
                encoder.write_all(input)?;
                encoder.finish()
            }
        }
    }

    fn is_accepted_by(self, accept_encoding: &str) -> bool {
        accept_encoding.split(',').any(|entry| {
            let (name, weight) = entry.split_once(';').unwrap_or((entry, "q=1"));
            let is_refused = weight.trim().trim_start_matches("q=").parse() == Ok(0.0);
            name.trim().eq_ignore_ascii_case(self.as_str()) && !is_refused
        })
    }
}
