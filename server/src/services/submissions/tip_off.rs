use std::collections::HashSet;

use sea_orm::{ActiveValue::Set, EntityTrait};

use super::{
    creation::{
        DESCRIPTION_LENGTH, EARLIEST_INCIDENT_DATE, MAX_CLOCK_SKEW, MAX_NAME_LENGTH,
        create_submission,
    },
    identity::Uid,
};
use crate::{
    calendar::get_current_time,
    dto::submissions::{NewTipOff, Outcome, SubmissionReceipt},
    entities::content::person,
    entities::submissions::{
        SubmissionChannel, SubmissionKind,
        submission::{self, PhotoIds},
    },
    error::{ApiResult, FieldErrorCode},
    state::AppState,
    validation::Validator,
};

const MAX_SUSPECT_INFO_LENGTH: usize = 1000;
const MAX_PHOTO_COUNT: usize = 3;

pub async fn create_tip_off(
    state: &AppState,
    uid: &Uid,
    input: NewTipOff,
    channel: SubmissionChannel,
) -> ApiResult<Outcome<SubmissionReceipt>> {
    let mut validator = Validator::default();
    validator.check_coordinates(input.lat, input.lng);
    check_incident_time(&mut validator, &input);
    check_photo_ids(&mut validator, &input);
    if let Some(person_id) = input.person_of_interest_id {
        // A withdrawn person is accepted: the tip-off may have been queued offline.
        let person = person::Entity::find_by_id(person_id)
            .one(&state.database.reader)
            .await?;
        validator.check_condition(
            "personOfInterestId",
            person.is_some(),
            FieldErrorCode::NotFound,
        );
    }
    let mut content = submission::ActiveModel {
        channel: Set(channel),
        anonymous: Set(input.anonymous),
        category: Set(Some(input.category)),
        description: Set(validator.check_text(
            "description",
            &input.description,
            DESCRIPTION_LENGTH,
        )),
        suspect_info: Set(validator.check_optional_text(
            "suspectInfo",
            input.suspect_info.as_deref(),
            MAX_SUSPECT_INFO_LENGTH,
        )),
        incident_at: Set(input.incident_at),
        lat: Set(input.lat),
        lng: Set(input.lng),
        person_of_interest_id: Set(input.person_of_interest_id),
        photo_ids: Set(PhotoIds(input.photo_ids.unwrap_or_default())),
        ..Default::default()
    };
    if !input.anonymous {
        let (name, phone) = (
            input.reporter_name.as_deref(),
            input.reporter_phone.as_deref(),
        );
        content.reporter_name =
            Set(validator.check_optional_text("reporterName", name, MAX_NAME_LENGTH));
        content.reporter_phone = Set(validator.check_optional_phone("reporterPhone", phone));
    }
    validator.finish()?;
    create_submission(state, uid, input.id, SubmissionKind::Tip, content).await
}

fn check_incident_time(validator: &mut Validator, input: &NewTipOff) {
    let Some(incident_at) = input.incident_at else {
        return;
    };
    if incident_at > get_current_time() + MAX_CLOCK_SKEW {
        validator.add_error("incidentAt", FieldErrorCode::InFuture);
    } else if incident_at.date_naive() < EARLIEST_INCIDENT_DATE {
        validator.add_error("incidentAt", FieldErrorCode::OutOfRange);
    }
}

fn check_photo_ids(validator: &mut Validator, input: &NewTipOff) {
    let photo_ids = input.photo_ids.as_deref().unwrap_or_default();
    if photo_ids.len() > MAX_PHOTO_COUNT {
        validator.add_error("photoIds", FieldErrorCode::TooMany);
    } else if photo_ids.iter().collect::<HashSet<_>>().len() < photo_ids.len() {
        validator.add_error("photoIds", FieldErrorCode::Duplicate);
    }
}
