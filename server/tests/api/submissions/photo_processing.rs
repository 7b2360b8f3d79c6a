use image::{DynamicImage, GrayImage, Luma, metadata::Orientation};
use jpeg_encoder::{ColorType, Encoder};
use qapha_server::services::photos::MAX_PHOTO_BYTES;
use rand::{RngExt, SeedableRng, rngs::StdRng};

use crate::support::{TestApp, TestResponse, database::contains_bytes, submissions::create_jpeg};

const SECRET_METADATA: &[u8] = b"GPSLatitude=26,12.246S";

async fn post_photo(content: &[u8]) -> TestResponse {
    let app = TestApp::start().await;
    app.create_citizen()
        .await
        .post_file("/media", "photo.jpg", content)
        .await
}

pub async fn upload_and_download(jpeg: &[u8]) -> Vec<u8> {
    let app = TestApp::start().await;
    let citizen = app.create_citizen().await;
    let upload = citizen
        .post_file("/media", "photo.jpg", jpeg)
        .await
        .expect_json(201);
    let response = citizen
        .get(&format!("/media/{}", upload["photoId"].as_str().unwrap()))
        .await;
    assert_eq!(response.get_header("content-type"), "image/jpeg");
    response.body.into()
}

pub fn decode_luma(jpeg: &[u8]) -> GrayImage {
    image::load_from_memory(jpeg).unwrap().into_luma8()
}

fn insert_segment(jpeg: &[u8], marker: u8, content: &[u8]) -> Vec<u8> {
    let length = (content.len() as u16 + 2).to_be_bytes();
    [&jpeg[..2], &[0xff, marker], &length, content, &jpeg[2..]].concat()
}

/// When shown upright, the image is 64x32 with only its top left quarter white.
fn create_oriented_jpeg(exif_orientation: u8) -> Vec<u8> {
    let upright = GrayImage::from_fn(64, 32, |x, y| {
        Luma([if x < 32 && y < 16 { 255 } else { 0 }])
    });
    let mut stored = DynamicImage::from(upright);
    stored.apply_orientation(match Orientation::from_exif(exif_orientation).unwrap() {
        Orientation::Rotate90 => Orientation::Rotate270,
        Orientation::Rotate270 => Orientation::Rotate90,
        self_inverse => self_inverse,
    });
    let mut jpeg = Vec::new();
    Encoder::new(&mut jpeg, 90)
        .encode(
            stored.as_bytes(),
            stored.width() as u16,
            stored.height() as u16,
            ColorType::Luma,
        )
        .unwrap();
    let exif_prefix = b"Exif\0\0MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0";
    insert_segment(
        &jpeg,
        0xe1,
        &[&exif_prefix[..], &[exif_orientation], &[0; 6]].concat(),
    )
}

fn set_declared_size(jpeg: &mut [u8], width: u16, height: u16) {
    let frame_index = jpeg
        .windows(2)
        .position(|marker| marker == [0xff, 0xc0])
        .unwrap();
    let size = [height.to_be_bytes(), width.to_be_bytes()].concat();
    jpeg[frame_index + 5..frame_index + 9].copy_from_slice(&size);
}

#[tokio::test]
async fn every_exif_orientation_comes_out_upright() {
    for orientation in 1..=8 {
        let image = decode_luma(&upload_and_download(&create_oriented_jpeg(orientation)).await);

        assert_eq!(image.dimensions(), (64, 32), "orientation {orientation}");
        let white_corners = [(4, 4), (60, 4), (4, 28), (60, 28)].map(|point| image[point][0] > 128);
        assert_eq!(
            white_corners,
            [true, false, false, false],
            "orientation {orientation}"
        );
    }
}

#[tokio::test]
async fn exif_xmp_comments_and_trailing_data_are_not_stored() {
    let mut jpeg = [&create_jpeg(32, 24), SECRET_METADATA].concat();
    for (marker, prefix) in [
        (0xe1, "Exif\0\0"),
        (0xe1, "http://ns.adobe.com/xap/1.0/\0"),
        (0xfe, ""),
    ] {
        jpeg = insert_segment(
            &jpeg,
            marker,
            &[prefix.as_bytes(), SECRET_METADATA].concat(),
        );
    }

    assert!(!contains_bytes(
        &upload_and_download(&jpeg).await,
        SECRET_METADATA
    ));
}

#[tokio::test]
async fn the_longest_edge_is_scaled_down_to_1600_and_never_up() {
    for (size, expected_size) in [
        ((3200, 40), (1600, 20)),
        ((1, 6400), (1, 1600)),
        ((1, 1), (1, 1)),
    ] {
        let stored = upload_and_download(&create_jpeg(size.0, size.1)).await;

        assert_eq!(decode_luma(&stored).dimensions(), expected_size);
    }
}

#[tokio::test]
async fn a_file_that_is_not_a_jpeg_is_refused() {
    for content in [&b"\x89PNG\r\n\x1a\n"[..], b"<svg/>", b""] {
        post_photo(content)
            .await
            .expect_problem(415, "unsupportedMediaType");
    }
}

#[tokio::test]
async fn a_truncated_jpeg_is_refused() {
    let jpeg = create_jpeg(640, 480);

    post_photo(&jpeg[..jpeg.len() / 2])
        .await
        .expect_field_error("file", "invalid");
}

#[tokio::test]
async fn a_progressive_jpeg_is_accepted_only_when_complete() {
    let mut jpeg = Vec::new();
    let mut encoder = Encoder::new(&mut jpeg, 80);
    encoder.set_progressive(true);
    encoder
        .encode(&[128; 320 * 240], 320, 240, ColorType::Luma)
        .unwrap();

    post_photo(&jpeg).await.expect_status(201);
    post_photo(&jpeg[..jpeg.len() * 3 / 4])
        .await
        .expect_field_error("file", "invalid");
}

#[tokio::test]
async fn the_size_limit_is_10_mib() {
    let mut jpeg = create_jpeg(32, 24);

    jpeg.resize(MAX_PHOTO_BYTES, 0);
    post_photo(&jpeg).await.expect_status(201);

    jpeg.push(0);
    post_photo(&jpeg)
        .await
        .expect_problem(413, "payloadTooLarge");
}

#[tokio::test]
async fn the_pixel_limit_is_checked_from_the_header() {
    for (width, height) in [(5001, 5000), (u16::MAX, u16::MAX)] {
        let mut jpeg = create_jpeg(8, 8);
        set_declared_size(&mut jpeg, width, height);

        post_photo(&jpeg)
            .await
            .expect_field_error("file", "tooLarge");
    }
}

#[tokio::test]
async fn a_corrupted_jpeg_never_causes_a_server_error() {
    let app = TestApp::start().await;
    let citizen = app.create_citizen().await;
    let original = create_oriented_jpeg(6);
    let mut generator = StdRng::seed_from_u64(1);

    for _ in 0..200 {
        let mut jpeg = original.clone();
        jpeg[generator.random_range(3..original.len())] = generator.random();

        let response = citizen.post_file("/media", "photo.jpg", &jpeg).await;

        assert!(matches!(response.status, 201 | 422), "{response:?}");
    }
}
