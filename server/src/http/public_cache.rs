#[derive(Default)]
pub struct PublicCache {}
