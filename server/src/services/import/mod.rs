#[derive(Default)]
pub struct ImportState {}
