use qapha_server::entities::submissions::submission::Column;
use rand::{SeedableRng, rngs::StdRng, seq::IndexedRandom};
use serde_json::json;

use super::fixture::{Fixture, get_ref};
use crate::support::staff::StaffRole;

const VIEWS: [&str; 5] = ["open", "mine", "unassigned", "updates", "closed"];

/// A word of every fixture tip-off. A search for it must list what the same query lists without it.
const COMMON_WORD: &str = "corner";

async fn expect_refs(fixture: &Fixture, query: &str, expected_refs: &[&str]) {
    for query in [query, &format!("{query}&q={COMMON_WORD}")] {
        assert_eq!(
            fixture.admin.list_refs(query).await,
            expected_refs,
            "{query}"
        );
    }
}

#[tokio::test]
async fn each_view_lists_its_submissions_newest_first() {
    let (fixture, updated) = Fixture::start_with_tip_off().await;
    let colleague = fixture.app.sign_in_as(StaffRole::Operator).await;
    let mine = fixture
        .admin
        .claim_submission(&fixture.send_tip_off("fraud").await)
        .await;
    let theirs = colleague
        .claim_submission(&fixture.send_tip_off("assault").await)
        .await;
    let closed = fixture
        .admin
        .claim_submission(&fixture.send_tip_off("other").await)
        .await;
    fixture.admin.close_submission(&closed).await;
    fixture.send_update(&updated, "They are back.").await;

    let [updated, mine, theirs, closed] = [&updated, &mine, &theirs, &closed].map(get_ref);
    expect_refs(&fixture, "view=open", &[theirs, mine, updated]).await;
    expect_refs(&fixture, "view=mine", &[mine]).await;
    expect_refs(&fixture, "view=unassigned", &[updated]).await;
    expect_refs(&fixture, "view=updates", &[updated]).await;
    expect_refs(&fixture, "view=closed", &[closed]).await;
    expect_refs(
        &fixture,
        "view=all&limit=1",
        &[closed, theirs, mine, updated],
    )
    .await;
}

#[tokio::test]
async fn filters_combine_with_each_other_and_the_view() {
    let (fixture, drugs) = Fixture::start_with_tip_off().await;
    let fraud = fixture.send_tip_off("fraud").await;
    fixture
        .admin
        .apply_change(&drugs, "PUT /priority", json!({"priority": "urgent"}))
        .await;
    fixture
        .admin
        .apply_change(&fraud, "PUT /status", json!({"status": "UnderReview"}))
        .await;

    expect_refs(&fixture, "category=fraud", &[get_ref(&fraud)]).await;
    expect_refs(&fixture, "status=UnderReview", &[get_ref(&fraud)]).await;
    expect_refs(
        &fixture,
        "priority=urgent&category=drugs",
        &[get_ref(&drugs)],
    )
    .await;
    expect_refs(&fixture, "priority=urgent&category=fraud", &[]).await;
    expect_refs(&fixture, "view=unassigned&status=Closed", &[]).await;
}

#[tokio::test]
async fn dates_are_days_in_johannesburg() {
    let (fixture, after_midnight) = Fixture::start_with_tip_off().await;
    let before_midnight = fixture.send_tip_off("drugs").await;
    let times = [
        (&after_midnight, "2026-03-01T22:00:00Z"),
        (&before_midnight, "2026-03-01T21:59:59.999Z"),
    ];
    for (record, time) in times {
        fixture
            .set_time(record, Column::CreatedAt, time.parse().unwrap())
            .await;
    }

    expect_refs(&fixture, "to=2026-03-01", &[get_ref(&before_midnight)]).await;
    expect_refs(
        &fixture,
        "from=2026-03-02&to=2026-03-02",
        &[get_ref(&after_midnight)],
    )
    .await;
    expect_refs(&fixture, "from=2026-03-03", &[]).await;
}

#[tokio::test]
async fn complaints_have_their_own_list() {
    let (fixture, _) = Fixture::start_with_tip_off().await;
    let complaint = fixture.send_complaint().await;

    let page = fixture
        .admin
        .get("/staff/submissions?kind=complaint")
        .await
        .expect_json(200);

    assert_eq!(page["items"][0]["stationName"], "Example Central");
    assert_eq!(
        fixture.admin.list_refs("kind=complaint&type=delay").await,
        [get_ref(&complaint)]
    );
    assert!(
        fixture
            .admin
            .list_refs("kind=complaint&type=other")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn a_person_lists_only_the_linked_tip_offs() {
    let (fixture, _) = Fixture::start_with_tip_off().await;
    let person = fixture.admin.publish_person(json!({})).await;
    let linked = fixture
        .citizen
        .send_tip_off(json!({"personOfInterestId": person["id"]}))
        .await;

    let query = format!("personId={}", person["id"].as_str().unwrap());

    expect_refs(&fixture, &query, &[get_ref(&linked)]).await;
    assert_eq!(
        fixture.admin.read_detail(&linked).await["person"]["name"],
        person["name"]
    );
}

#[tokio::test]
async fn a_new_tip_off_does_not_shift_the_next_page() {
    let (fixture, oldest) = Fixture::start_with_tip_off().await;
    fixture.send_tip_off("fraud").await;
    let page = fixture
        .admin
        .get("/staff/submissions?limit=1")
        .await
        .expect_json(200);

    fixture.send_tip_off("fraud").await;

    let query = format!("cursor={}", page["nextCursor"].as_str().unwrap());
    expect_refs(&fixture, &query, &[get_ref(&oldest)]).await;
}

#[tokio::test]
async fn the_excerpt_is_the_start_of_the_latest_citizen_text() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    fixture.send_update(&tip_off, &"ḓ".repeat(500)).await;
    fixture
        .admin
        .apply_change(&tip_off, "POST /replies", json!({"body": "Thanks."}))
        .await;

    let excerpts = fixture
        .admin
        .collect_field("/staff/submissions", "excerpt")
        .await;

    assert_eq!(excerpts, ["ḓ".repeat(140)]);
}

#[tokio::test]
async fn bad_parameters_are_named() {
    let fixture = Fixture::start().await;
    let cases = [
        ("limit", "0", "outOfRange"),
        ("limit", "101", "outOfRange"),
        ("cursor", "???", "invalid"),
        ("view", "starred", "invalid"),
        ("to", "%2B262142-12-31", "outOfRange"),
        ("q", &"a".repeat(201), "tooLong"),
    ];
    for (field, value, expected_code) in cases {
        let response = fixture
            .admin
            .get(&format!("/staff/submissions?{field}={value}"))
            .await;

        response.expect_field_error(field, expected_code);
    }
}

#[tokio::test]
async fn the_revision_changes_with_each_write_and_with_no_read() {
    let fixture = Fixture::start().await;
    let read_revision = async || fixture.admin.read_inbox_summary().await["revision"].as_i64();
    let mut revisions = vec![read_revision().await];

    let tip_off = fixture.send_tip_off("drugs").await;
    revisions.push(read_revision().await);
    for _ in 0..2 {
        fixture.send_update(&tip_off, "They are back.").await;
        revisions.push(read_revision().await);
    }
    fixture
        .admin
        .apply_change(&tip_off, "POST /notes", json!({"body": "Checked."}))
        .await;
    revisions.push(read_revision().await);
    fixture.admin.read_detail(&tip_off).await;
    fixture.admin.list_refs("q=back").await;

    assert!(
        revisions.is_sorted_by(|earlier, later| earlier < later),
        "{revisions:?}"
    );
    assert_eq!(revisions.pop(), Some(read_revision().await));
}

#[tokio::test]
async fn counts_equal_the_lists_after_any_sequence_of_changes() {
    let (fixture, first) = Fixture::start_with_tip_off().await;
    let records = [
        first,
        fixture.send_tip_off("drugs").await,
        fixture.send_tip_off("fraud").await,
    ];
    let admin = &fixture.admin;
    let changes = [
        (
            "PUT /assignee",
            json!({"assigneeId": admin.read_session().await["id"]}),
        ),
        ("PUT /assignee", json!({})),
        ("PUT /status", json!({"status": "UnderReview"})),
        (
            "PUT /status",
            json!({"status": "Closed", "closeReason": "other"}),
        ),
        ("POST /read", json!({})),
    ];
    let mut random = StdRng::seed_from_u64(6);
    for step in 0..25 {
        // Refused while the submission is Closed.
        fixture
            .citizen
            .send_update(records.choose(&mut random).unwrap(), json!({}))
            .await;
        let (operation, fields) = changes.choose(&mut random).unwrap();
        admin
            .apply_change(
                records.choose(&mut random).unwrap(),
                operation,
                fields.clone(),
            )
            .await;

        let counts = admin.read_inbox_summary().await["tipOffs"].take();
        for view in VIEWS {
            let refs = admin.list_refs(&format!("view={view}")).await;
            assert_eq!(counts[view], refs.len(), "{view} after step {step}");
        }
    }
}
