use serde_json::json;

use crate::support::{TestApp, TestClient, staff::StaffRole};

const PATH: &str = "/staff/reply-templates";

/// Returns the template's path.
async fn create_template(client: &TestClient, title: &str) -> String {
    let response = client
        .post(PATH, &json!({"title": title, "body": "Thank you."}))
        .await;
    format!(
        "{PATH}/{}",
        response.expect_json(201)["id"].as_str().unwrap()
    )
}

#[tokio::test]
async fn colleagues_share_one_list_sorted_by_title() {
    let app = TestApp::start().await;
    let operator = app.sign_in_as(StaffRole::Operator).await;
    let investigator = app.sign_in_as(StaffRole::Investigator).await;

    create_template(&operator, "Thanks").await;
    create_template(&investigator, "ask for the plate").await;

    assert_eq!(
        operator.collect_field(PATH, "title").await,
        ["ask for the plate", "Thanks"]
    );
}

#[tokio::test]
async fn an_edit_replaces_the_text_if_it_fits_a_reply() {
    let app = TestApp::start().await;
    let operator = app.sign_in_as(StaffRole::Operator).await;
    let path = create_template(&operator, "Thanks").await;

    operator
        .put(&path, &json!({"title": "Thanks", "body": "Siyabonga."}))
        .await;
    let response = operator
        .put(&path, &json!({"title": "Thanks", "body": "a".repeat(1001)}))
        .await;

    response.expect_field_error("body", "tooLong");
    assert_eq!(operator.collect_field(PATH, "body").await, ["Siyabonga."]);
}

#[tokio::test]
async fn a_deleted_template_cannot_be_edited() {
    let app = TestApp::start().await;
    let operator = app.sign_in_as(StaffRole::Operator).await;
    let path = create_template(&operator, "Thanks").await;

    operator.delete(&path).await.expect_status(204);

    operator
        .put(&path, &json!({"title": "Thanks", "body": "Dankie."}))
        .await
        .expect_status(404);
}
