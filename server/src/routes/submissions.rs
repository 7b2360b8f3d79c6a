use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{handlers::submissions::auth, state::AppState};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(auth::create_anonymous_session))
}
