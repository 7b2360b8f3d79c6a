use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    handlers::submissions::{auth, creation, follow_up, media},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(auth::create_anonymous_session))
        .routes(routes!(creation::create_tip_off))
        .routes(routes!(creation::create_complaint))
        .routes(routes!(follow_up::get_own_submission))
        .routes(routes!(follow_up::create_update))
        .routes(routes!(follow_up::recover_submission))
        .routes(routes!(media::upload_photo))
        .routes(routes!(media::get_own_photo))
}
