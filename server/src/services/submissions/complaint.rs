use chrono::{DateTime, NaiveDate, Utc};
use sea_orm::{ActiveValue::Set, EntityTrait};

use super::{
    creation::{
        DESCRIPTION_LENGTH, EARLIEST_INCIDENT_DATE, MAX_CLOCK_SKEW, MAX_NAME_LENGTH,
        create_submission,
    },
    identity::Uid,
};
use crate::{
    calendar::{get_current_time, to_local_date},
    dto::submissions::{NewComplaint, Outcome, SubmissionReceipt},
    entities::{
        stations::station,
        submissions::{SubmissionKind, submission},
    },
    error::{ApiResult, FieldErrorCode},
    state::AppState,
    validation::{Validator, omit_blank},
};

pub async fn create_complaint(
    state: &AppState,
    uid: &Uid,
    input: NewComplaint,
) -> ApiResult<Outcome<SubmissionReceipt>> {
    let mut validator = Validator::default();
    if let Err(code) = check_incident_date(input.incident_date, get_current_time()) {
        validator.add_error("incidentDate", code);
    }
    // A retired station is accepted: the complaint may have been queued offline.
    let station = station::Entity::find_by_id(input.station_id)
        .one(&state.database.reader)
        .await?;
    validator.check_condition("stationId", station.is_some(), FieldErrorCode::NotFound);
    let email = omit_blank(input.email.as_deref());
    let content = submission::ActiveModel {
        anonymous: Set(false),
        complaint_type: Set(Some(input.r#type)),
        station_id: Set(Some(input.station_id)),
        incident_date: Set(Some(input.incident_date)),
        description: Set(validator.check_text(
            "description",
            &input.description,
            DESCRIPTION_LENGTH,
        )),
        reporter_name: Set(Some(validator.check_text(
            "name",
            &input.name,
            1..=MAX_NAME_LENGTH,
        ))),
        reporter_phone: Set(Some(validator.check_phone("phone", &input.phone))),
        reporter_email: Set(email.map(|email| validator.check_email("email", email))),
        ..Default::default()
    };
    validator.finish()?;
    create_submission(state, uid, input.id, SubmissionKind::Complaint, content).await
}

fn check_incident_date(date: NaiveDate, now: DateTime<Utc>) -> Result<(), FieldErrorCode> {
    if date > to_local_date(now + MAX_CLOCK_SKEW) {
        Err(FieldErrorCode::InFuture)
    } else if date < EARLIEST_INCIDENT_DATE {
        Err(FieldErrorCode::OutOfRange)
    } else {
        Ok(())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn check_date_after_midnight(date: &str) -> Result<(), FieldErrorCode> {
        check_incident_date(
            date.parse().unwrap(),
            "2026-03-10T00:30:00+02:00".parse().unwrap(),
        )
    }

    #[test]
    fn accepts_the_local_date_while_utc_is_a_day_behind() {
        assert_eq!(check_date_after_midnight("2026-03-10"), Ok(()));
    }

    #[test]
    fn refuses_the_next_local_date() {
        assert_eq!(
            check_date_after_midnight("2026-03-11"),
            Err(FieldErrorCode::InFuture)
        );
    }
}
