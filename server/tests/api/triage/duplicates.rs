use serde_json::{Value, json};

use super::fixture::Fixture;
use crate::support::TestResponse;

async fn link_duplicate(fixture: &Fixture, duplicate: &Value, original: &Value) -> TestResponse {
    let fields = json!({"ref": original["ref"]});
    fixture
        .admin
        .send_change(duplicate, "PUT /duplicate-of", fields)
        .await
}

#[tokio::test]
async fn both_submissions_show_the_link() {
    let (fixture, original) = Fixture::start_with_tip_off().await;
    let duplicate = fixture.send_tip_off("gangActivity").await;

    let response = link_duplicate(&fixture, &duplicate, &original).await;

    assert_eq!(
        response.expect_json(200)["duplicateOf"]["ref"],
        original["ref"]
    );
    assert_eq!(
        fixture.admin.read_detail(&original).await["duplicates"][0]["ref"],
        duplicate["ref"]
    );
}

#[tokio::test]
async fn a_change_without_a_ref_removes_the_link() {
    let (fixture, original) = Fixture::start_with_tip_off().await;
    let duplicate = fixture.send_tip_off("drugs").await;
    link_duplicate(&fixture, &duplicate, &original)
        .await
        .expect_status(200);

    fixture
        .admin
        .apply_change(&duplicate, "PUT /duplicate-of", json!({}))
        .await;

    assert_eq!(
        fixture.admin.read_detail(&original).await["duplicates"],
        json!([])
    );
}

#[tokio::test]
async fn links_form_no_cycle() {
    let (fixture, first) = Fixture::start_with_tip_off().await;
    let (second, third) = (
        fixture.send_tip_off("drugs").await,
        fixture.send_tip_off("drugs").await,
    );
    link_duplicate(&fixture, &second, &first).await;
    link_duplicate(&fixture, &third, &second).await;

    for original in [&first, &second, &third] {
        link_duplicate(&fixture, &first, original)
            .await
            .expect_field_error("ref", "invalid");
    }
}

#[tokio::test]
async fn a_link_joins_no_submissions_of_different_kinds_or_readers() {
    let (fixture, drugs) = Fixture::start_with_tip_off().await;
    let corruption = fixture.send_tip_off("corruption").await;

    for original in [drugs, fixture.send_complaint().await] {
        link_duplicate(&fixture, &corruption, &original)
            .await
            .expect_field_error("ref", "invalid");
    }
}
