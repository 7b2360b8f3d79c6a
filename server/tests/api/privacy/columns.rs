//! Adding a column means deciding, in columns.txt, whether anyone may read it without signing in.

use std::{collections::BTreeSet, fs};

use qapha_server::routes::build_openapi;
use serde_json::json;

use crate::support::{TestApp, submissions::merge_json};

const CLASSIFICATION_PATH: &str =
    concat!(env!("CARGO_MANIFEST_DIR"), "/tests/api/privacy/columns.txt");

/// Returns each `table.column` with this visibility.
fn read_columns(visibility: &str) -> BTreeSet<String> {
    let mut columns = BTreeSet::new();
    for line in fs::read_to_string(CLASSIFICATION_PATH).unwrap().lines() {
        if let Some((table, names)) = line.split_once(&format!(" {visibility}: ")) {
            columns.extend(names.split(' ').map(|name| format!("{table}.{name}")));
        }
    }
    columns
}

/// Returns the bodies of every GET route that needs no credentials and no path parameter.
async fn read_public_routes(app: &TestApp) -> String {
    let mut bodies = String::new();
    for (path, item) in build_openapi().paths.paths {
        if item
            .get
            .is_some_and(|operation| operation.security.is_none())
            && !path.contains('{')
        {
            bodies += &app.create_client().get(&path).await.get_text();
        }
    }
    bodies
}

#[tokio::test]
async fn every_column_is_classified_exactly_once() {
    let app = TestApp::start().await;
    let tables = "SELECT name FROM pragma_table_list WHERE type IN ('table', 'virtual') AND name NOT LIKE 'sqlite_%'";
    let mut columns = BTreeSet::new();
    for table in app.query_texts(tables).await {
        let names = app.list_columns(&table).await;
        columns.extend(names.iter().map(|name| format!("{table}.{name}")));
    }

    let classified = &read_columns("public") ^ &read_columns("private");

    assert_eq!(
        &columns - &classified,
        BTreeSet::new(),
        "classify these in columns.txt"
    );
    assert_eq!(
        &classified - &columns,
        BTreeSet::new(),
        "remove these from columns.txt"
    );
}

#[tokio::test]
async fn no_public_list_shows_the_value_of_a_private_column() {
    let app = TestApp::start().await;
    let citizen = app.create_citizen().await;
    let complaint = merge_json(
        app.insert_complaint_station().await,
        json!({"email": "thandi@example.org"}),
    );
    citizen.send_complaint(complaint).await;
    let receipt = citizen
        .send_tip_off(json!({"suspectInfo": "Tall, with a red cap"}))
        .await;
    citizen
        .send_update(&receipt, json!({}))
        .await
        .expect_status(201);
    let profile = json!({"notificationsOn": false, "topics": [], "displayName": "Lerato Example"});
    citizen.put("/profile", &profile).await.expect_status(200);

    let public_text = read_public_routes(&app).await;

    assert!(public_text.contains("Example Central"));
    let private_columns = read_columns("private");
    for (column, literal) in app.dump_rows().await.into_iter().flatten() {
        let value = literal.trim_matches('\'');
        // A shorter value, such as a flag or a count, would match by chance.
        if private_columns.contains(&column) && value.len() >= 8 {
            assert!(!public_text.contains(value), "{column} = {value}");
        }
    }
}
