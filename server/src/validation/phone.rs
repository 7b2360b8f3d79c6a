use std::ops::Range;

use phonenumber::{Mode, country};

const MAX_INPUT_LENGTH: usize = 40;
const SOUTH_AFRICAN_COUNTRY_CODE: u16 = 27;
/// Nine digits. The library's own rule also accepts short codes such as 082 123, so it would let a
/// mistyped, unreachable number through.
const SOUTH_AFRICAN_NUMBERS: Range<u64> = 100_000_000..900_000_000;

/// Converts a number as people type it to E.164. A number without a country code is South African.
pub fn normalize_phone(text: &str) -> Option<String> {
    // The parser would read letters as keypad digits and so invent a number.
    if text.len() > MAX_INPUT_LENGTH || text.contains(char::is_alphabetic) {
        return None;
    }
    let number = phonenumber::parse(Some(country::Id::ZA), text).ok()?;
    let is_valid = match number.code().value() {
        SOUTH_AFRICAN_COUNTRY_CODE => {
            SOUTH_AFRICAN_NUMBERS.contains(&number.national().value())
                && number.national().zeros() == 0
        }
        _ => number.is_valid(),
    };
    is_valid.then(|| number.format().mode(Mode::E164).to_string())
}
