use std::fs;

use image::{GrayImage, imageops};

use super::photo_processing::{decode_luma, upload_and_download};
use crate::support::get_test_data_path;

/// JFIF header, frame, Huffman tables and quantisation tables.
const STRUCTURAL_MARKERS: [u8; 4] = [0xe0, 0xc0, 0xc4, 0xdb];
const START_OF_SCAN: u8 = 0xda;
/// Out of 255; allows for the digit that differs between the Landscape files.
const MAX_MEAN_DIFFERENCE: u32 = 8;

fn list_header_markers(jpeg: &[u8]) -> Vec<u8> {
    let mut markers = Vec::new();
    let mut index = 2;
    while jpeg[index + 1] != START_OF_SCAN {
        markers.push(jpeg[index + 1]);
        index += 2 + usize::from(u16::from_be_bytes([jpeg[index + 2], jpeg[index + 3]]));
    }
    markers
}

fn compute_mean_difference(first: &GrayImage, second: &GrayImage) -> u32 {
    let [first, second] = [first, second].map(|image| imageops::thumbnail(image, 16, 16));
    let differences = first
        .iter()
        .zip(second.iter())
        .map(|(&left, &right)| u32::from(left.abs_diff(right)));
    differences.sum::<u32>() / (16 * 16)
}

#[tokio::test]
#[ignore = "reads TEST_DATA_DIRECTORY"]
async fn every_photo_comes_out_upright_and_without_metadata() {
    let directory = get_test_data_path("jpeg");
    let names: Vec<_> = fs::read_dir(&directory)
        .unwrap()
        .map(|entry| entry.unwrap().file_name().into_string().unwrap())
        .collect();
    assert!(names.len() >= 13, "{names:?}");

    for name in names {
        let stored = upload_and_download(&fs::read(directory.join(&name)).unwrap()).await;

        let markers = list_header_markers(&stored);
        assert!(
            markers
                .iter()
                .all(|marker| STRUCTURAL_MARKERS.contains(marker)),
            "{name}: {markers:x?}"
        );
        let upright_name = if name.starts_with("Landscape_") {
            "Landscape_1.jpg"
        } else {
            &name
        };
        let expected = decode_luma(&fs::read(directory.join(upright_name)).unwrap());
        let actual = decode_luma(&stored);
        assert_eq!(actual.width(), expected.width().min(1600), "{name}");
        let difference = compute_mean_difference(&actual, &expected);
        assert!(difference <= MAX_MEAN_DIFFERENCE, "{name}: {difference}");
    }
}
