use phonenumber::{Mode, country};

const MAX_INPUT_LENGTH: usize = 40;

/// Converts a number as people type it to E.164. A number without a country code is South African.
pub fn normalize_phone(text: &str) -> Option<String> {
    // The parser would read letters as keypad digits and so invent a number.
    if text.len() > MAX_INPUT_LENGTH || text.contains(char::is_alphabetic) {
        return None;
    }
    let number = phonenumber::parse(Some(country::Id::ZA), text).ok()?;
    number
        .is_valid()
        .then(|| number.format().mode(Mode::E164).to_string())
}
