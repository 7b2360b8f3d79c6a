//! Only pixels pass from the input to the output, so no kind of metadata can survive.

use fast_image_resize::{
    PixelType, Resizer,
    images::{Image, ImageRef},
};
use image::{DynamicImage, RgbImage, metadata::Orientation};
use jpeg_encoder::{ColorType, Encoder};
use zune_jpeg::{
    JpegDecoder,
    zune_core::{bytestream::ZCursor, colorspace::ColorSpace, options::DecoderOptions},
};

use crate::error::{ApiError, ApiResult, ErrorCode, FieldErrorCode};

pub const MAX_PIXEL_COUNT: u32 = 25_000_000;
const SIGNATURE: [u8; 3] = [0xff, 0xd8, 0xff];
const QUALITY: u8 = 82;

/// Returns the pixel count without decoding any pixel.
pub fn check_header(input: &[u8]) -> ApiResult<u32> {
    if !input.starts_with(&SIGNATURE) {
        return Err(ApiError::new(
            ErrorCode::UnsupportedMediaType,
            "file is not a JPEG",
        ));
    }
    let (width, height) =
        read_dimensions(&mut create_decoder(input)).ok_or_else(create_corruption_error)?;
    if width * height > MAX_PIXEL_COUNT {
        let mut error = ApiError::invalid_field("file", FieldErrorCode::TooLarge);
        error.detail =
            format!("file is {width}x{height}; the limit is {MAX_PIXEL_COUNT} pixels").into();
        return Err(error);
    }
    Ok(width * height)
}

pub fn reencode_photo<const N: usize>(
    input: &[u8],
    max_edges: [u32; N],
) -> ApiResult<[Vec<u8>; N]> {
    let (image, orientation) = decode_image(input).ok_or_else(create_corruption_error)?;
    let mut outputs = [const { Vec::new() }; N];
    for (output, max_edge) in outputs.iter_mut().zip(max_edges) {
        // Rotating after scaling copies fewer pixels.
        let mut scaled = DynamicImage::from(scale_image(&image, max_edge)?);
        scaled.apply_orientation(orientation);
        let (width, height) = (scaled.width() as u16, scaled.height() as u16);
        Encoder::new(output, QUALITY)
            .encode(scaled.as_bytes(), width, height, ColorType::Rgb)
            .map_err(ApiError::internal)?;
    }
    Ok(outputs)
}

fn create_decoder(input: &[u8]) -> JpegDecoder<ZCursor<&[u8]>> {
    let options = DecoderOptions::default()
        .set_strict_mode(false)
        .set_max_width(u16::MAX.into())
        .set_max_height(u16::MAX.into())
        .jpeg_set_out_colorspace(ColorSpace::RGB);
    JpegDecoder::new_with_options(ZCursor::new(input), options)
}

/// Refuses a height of 0, which defers the real height until after the pixel data.
fn read_dimensions(decoder: &mut JpegDecoder<ZCursor<&[u8]>>) -> Option<(u32, u32)> {
    decoder.decode_headers().ok()?;
    let info = decoder
        .info()
        .filter(|info| info.width > 0 && info.height > 0)?;
    Some((info.width.into(), info.height.into()))
}

fn decode_image(input: &[u8]) -> Option<(RgbImage, Orientation)> {
    let mut decoder = create_decoder(input);
    let (width, height) = read_dimensions(&mut decoder)?;
    // Either mode makes a truncated file an error. Incremental mode tolerates camera quirks that
    // strict mode refuses, but doubles the memory that a progressive file needs.
    if decoder.info()?.sof.is_progressive() {
        decoder.set_options(decoder.options().set_strict_mode(true));
    } else {
        decoder.set_incremental_mode(true);
    }
    let orientation = decoder
        .exif()
        .and_then(|exif| Orientation::from_exif_chunk(exif));
    let image = RgbImage::from_raw(width, height, decoder.decode().ok()?)?;
    Some((image, orientation.unwrap_or(Orientation::NoTransforms)))
}

fn scale_image(image: &RgbImage, max_edge: u32) -> ApiResult<RgbImage> {
    let (width, height) = image.dimensions();
    let factor = (f64::from(max_edge) / f64::from(width.max(height))).min(1.0);
    let scale_edge = |edge: u32| ((f64::from(edge) * factor).round() as u32).max(1);
    let (scaled_width, scaled_height) = (scale_edge(width), scale_edge(height));
    let mut scaled = RgbImage::new(scaled_width, scaled_height);
    let source =
        ImageRef::new(width, height, image, PixelType::U8x3).map_err(ApiError::internal)?;
    let mut target =
        Image::from_slice_u8(scaled_width, scaled_height, &mut scaled, PixelType::U8x3)
            .map_err(ApiError::internal)?;
    Resizer::new()
        .resize(&source, &mut target, None)
        .map_err(ApiError::internal)?;
    Ok(scaled)
}

fn create_corruption_error() -> ApiError {
    ApiError::invalid_field("file", FieldErrorCode::Invalid)
}
