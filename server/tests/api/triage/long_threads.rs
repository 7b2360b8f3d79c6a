use serde_json::{Value, json};

use super::fixture::{Fixture, format_staff_path};
use crate::support::staff::{StaffRole, pluck_field};

fn list_bodies(entries: &Value) -> Vec<Value> {
    pluck_field(entries.as_array().unwrap(), "body")
}

async fn add_entry(fixture: &Fixture, record: &Value, operation: &str, body: &str) {
    fixture
        .admin
        .apply_change(record, operation, json!({"body": body}))
        .await;
}

#[tokio::test]
async fn a_thread_of_1000_messages_is_returned_whole() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    fixture.insert_updates(1000).await;

    let submission = fixture.citizen.read_submission(&tip_off).await;

    assert_eq!(list_bodies(&submission["messages"]).len(), 1000);
    assert_eq!(submission.get("omittedUpdateCount"), None);
    assert_eq!(
        fixture.admin.read_detail(&tip_off).await["earlierMessageCount"],
        0
    );
}

#[tokio::test]
async fn the_citizen_gets_every_reply_and_a_count_of_the_omitted_updates() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    add_entry(&fixture, &tip_off, "POST /replies", "First reply").await;
    fixture.insert_updates(1002).await;
    add_entry(&fixture, &tip_off, "POST /replies", "Last reply").await;

    let submission = fixture.citizen.read_submission(&tip_off).await;

    let bodies = list_bodies(&submission["messages"]);
    assert_eq!(bodies[..2], ["First reply", "Update 4"]);
    assert_eq!(bodies[999..], ["Update 1002", "Last reply"]);
    assert_eq!(submission["omittedUpdateCount"], 3);
}

#[tokio::test]
async fn staff_pages_hold_each_message_and_note_once() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    let mut expected_bodies = Vec::new();
    // Each note is at a page boundary.
    for positions in [0..5, 5..1005, 1005..2005, 2005..2005] {
        let note = format!("Note {}", positions.start);
        add_entry(&fixture, &tip_off, "POST /notes", &note).await;
        fixture.insert_updates(positions.len()).await;
        expected_bodies.push(note);
        expected_bodies.extend(positions.map(|position| format!("Update {position}")));
    }

    let detail = fixture.admin.read_detail(&tip_off).await;
    let read_earlier_page = async |later_page: &Value| {
        let suffix = format!("/thread?before={}", later_page["earlierMessageCount"]);
        fixture
            .admin
            .get(&format_staff_path(&tip_off, &suffix))
            .await
            .expect_json(200)
    };
    let middle_page = read_earlier_page(&detail).await;
    let first_page = read_earlier_page(&middle_page).await;

    let pages = [
        &first_page["items"],
        &middle_page["items"],
        &detail["thread"],
    ];
    assert_eq!(pages.map(list_bodies).concat(), expected_bodies);
    assert_eq!(detail["earlierMessageCount"], 1005);
    assert_eq!(first_page["earlierMessageCount"], 0);
}

#[tokio::test]
async fn an_operator_cannot_read_a_page_of_a_corruption_tip_off() {
    let fixture = Fixture::start().await;
    let tip_off = fixture.send_tip_off("corruption").await;
    let operator = fixture.app.sign_in_as(StaffRole::Operator).await;

    let response = operator
        .get(&format_staff_path(&tip_off, "/thread?before=1"))
        .await;

    response.expect_status(404);
}
