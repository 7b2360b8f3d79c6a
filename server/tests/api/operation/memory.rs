use futures_util::future::join_all;
use jpeg_encoder::{ColorType, Encoder, SamplingFactor};
use qapha_server::services::photos::MAX_PHOTO_BYTES;
use rustix::process::{Resource, Rlimit, prlimit};

use crate::support::{TestApp, count_status, process::ServerProcess, submissions::create_jpeg};

const MAX_PHOTO_MEMORY_BYTES: u64 = 768 * 1024 * 1024;

fn read_memory_bytes(server: &ServerProcess, field: &str) -> u64 {
    let status =
        std::fs::read_to_string(format!("/proc/{}/status", server.child.id().unwrap())).unwrap();
    let (_, rest) = status.split_once(&format!("{field}:")).unwrap();
    rest.split_whitespace()
        .next()
        .unwrap()
        .parse::<u64>()
        .unwrap()
        * 1024
}

/// The costliest photo to decode: the pixel limit, progressive, four full-resolution components.
fn create_worst_case_jpeg() -> Vec<u8> {
    let mut jpeg = Vec::new();
    let mut encoder = Encoder::new(&mut jpeg, 50);
    encoder.set_progressive_scans(2);
    encoder.set_sampling_factor(SamplingFactor::F_1_1);
    encoder
        .encode(&vec![128; 5000 * 5000 * 4], 5000, 5000, ColorType::Cmyk)
        .unwrap();
    jpeg
}

#[tokio::test]
#[ignore = "takes about a minute"]
async fn a_flood_of_the_largest_photos_fits_under_a_memory_cap() {
    // Encoded first: it can take longer than the server keeps an idle connection open.
    let most_pixels = create_worst_case_jpeg();
    let mut most_bytes = create_jpeg(32, 24);
    most_bytes.resize(MAX_PHOTO_BYTES, 0);
    let app = TestApp::start().await;
    let server = ServerProcess::start(&app).await;
    // The baseline grows with the core count, because thread stacks count towards this limit.
    let limit = Some(read_memory_bytes(&server, "VmData") + MAX_PHOTO_MEMORY_BYTES);
    prlimit(
        Some(server.get_pid()),
        Resource::Data,
        Rlimit {
            current: limit,
            maximum: limit,
        },
    )
    .unwrap();
    let citizen = server.create_client().sign_in_anonymously().await;
    let upload_photo = async |jpeg: &Vec<u8>| citizen.post_file("/media", "photo.jpg", jpeg).await;

    let photos = [&most_pixels; 3].into_iter().chain([&most_bytes; 12]);
    let within_budget = join_all(photos.map(upload_photo)).await;
    let over_budget = join_all([&most_bytes; 60].map(upload_photo)).await;

    within_budget
        .iter()
        .for_each(|response| response.expect_status(201));
    assert_eq!(
        count_status(&over_budget, 201) + count_status(&over_budget, 503),
        60
    );
    println!(
        "peak resident memory: {} MiB",
        read_memory_bytes(&server, "VmHWM") >> 20
    );
}
