use qapha_server::services::triage::search_index::update_search_index;
use serde_json::{Value, json};

use super::fixture::{Fixture, build_referral, get_ref};

async fn search_tip_offs(fixture: &Fixture, text: &str) -> Vec<Value> {
    let query = serde_urlencoded::to_string([("q", text)]).unwrap();
    fixture.admin.list_refs(&query).await
}

#[tokio::test]
async fn words_may_come_from_any_part_of_the_record() {
    let (fixture, _) = Fixture::start_with_tip_off().await;
    let tip_off = fixture
        .citizen
        .send_tip_off(json!({"suspectInfo": "tattoo"}))
        .await;
    let staff_changes = [
        ("POST /replies", json!({"body": "registration"})),
        (
            "POST /referrals",
            build_referral(json!({"caseNumber": "CAS 41/01/2026"})),
        ),
        ("POST /notes", json!({"body": "surveillance"})),
    ];
    fixture.send_update(&tip_off, "bakkie").await;
    for (operation, fields) in staff_changes {
        update_search_index(&fixture.app.state.database)
            .await
            .unwrap();
        fixture
            .admin
            .apply_change(&tip_off, operation, fields)
            .await;
    }

    let refs = search_tip_offs(
        &fixture,
        "corner tattoo bakkie registration 41/01/2026 surveillance",
    )
    .await;

    assert_eq!(refs, [get_ref(&tip_off)]);
}

#[tokio::test]
async fn letter_case_accents_and_plurals_are_ignored() {
    let fixture = Fixture::start().await;
    let description = "Rifles are hidden at Ḓivhani's house in Môregloed.";
    let tip_off = fixture
        .citizen
        .send_tip_off(json!({"description": description}))
        .await;

    assert_eq!(
        search_tip_offs(&fixture, "RIFLE divhani moregloed").await,
        [get_ref(&tip_off)]
    );
}

#[tokio::test]
async fn search_text_is_never_query_syntax() {
    let (fixture, _) = Fixture::start_with_tip_off().await;
    let cases = [
        ("blue OR green", 0),
        ("blue NOT green", 0),
        ("blue\" OR \"green", 0),
        ("blu*", 0),
        ("facets: viewOpen", 0),
        ("viewOpen", 0),
        ("NEAR(blue house)", 0),
        ("' OR 1=1 --", 0),
        ("\"", 0),
        ("? 🙂 -", 0),
        ("\"blue (house, - ^corner?", 1),
    ];
    for (text, expected_count) in cases {
        assert_eq!(
            search_tip_offs(&fixture, text).await.len(),
            expected_count,
            "{text}"
        );
    }
}

#[tokio::test]
async fn a_ref_is_found_as_typed_from_any_view() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    fixture.admin.close_submission(&tip_off).await;
    let (start, end) = get_ref(&tip_off).split_at(4);

    let query = format!("view=open&q=+{start}-{end}+").to_lowercase();

    assert_eq!(fixture.admin.list_refs(&query).await, [get_ref(&tip_off)]);
}

#[tokio::test]
async fn a_complaint_is_found_by_its_text_but_not_by_its_masked_reporter() {
    let fixture = Fixture::start().await;
    let complaint = fixture.send_complaint().await;

    assert_eq!(
        fixture.admin.list_refs("kind=complaint&q=waited").await,
        [get_ref(&complaint)]
    );
    assert!(
        fixture
            .admin
            .list_refs("kind=complaint&q=Thandi")
            .await
            .is_empty()
    );
    assert!(
        fixture
            .admin
            .list_refs("kind=complaint&q=27821234567")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn only_the_first_1000_messages_of_a_thread_are_indexed() {
    let (fixture, tip_off) = Fixture::start_with_tip_off().await;
    fixture.insert_updates(999).await;

    fixture.send_update(&tip_off, "bakkie").await;
    fixture.send_update(&tip_off, "tavern").await;

    assert_eq!(
        search_tip_offs(&fixture, "bakkie").await,
        [get_ref(&tip_off)]
    );
    assert!(search_tip_offs(&fixture, "tavern").await.is_empty());
}
