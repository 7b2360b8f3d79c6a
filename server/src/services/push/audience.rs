//! Which phones an alert notifies.

use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseConnection, DbErr, EntityTrait, FromQueryResult,
    QueryFilter, QueryOrder, QuerySelect, QueryTrait, Select,
    sea_query::{Asterisk, Expr, ExprTrait, Query},
};

use crate::{
    dto::push::{Audience, PushReach},
    entities::push::{
        PushPlatform,
        profile::{Column, Entity},
    },
    state::AppState,
};

/// Recipients per request to the relay, and so the most that a crash can notify twice.
pub(super) const BATCH_SIZE: usize = 5_000;

/// Consecutive recipients in the order of their profile ids.
#[derive(FromQueryResult)]
pub(super) struct RecipientBatch {
    pub last_profile_id: Vec<u8>,
    pub recipient_count: i64,
    /// Separated by spaces, like `android_tokens`.
    ios_tokens: Option<String>,
    android_tokens: Option<String>,
}

impl RecipientBatch {
    pub fn get_tokens(&self, platform: PushPlatform) -> Vec<&str> {
        let tokens = match platform {
            PushPlatform::Ios => &self.ios_tokens,
            PushPlatform::Android => &self.android_tokens,
        };
        tokens.iter().flat_map(|text| text.split(' ')).collect()
    }
}

pub async fn get_reach(state: &AppState, audience: Audience) -> Result<PushReach, DbErr> {
    let recipient_count = select_recipients(audience)
        .expr(Expr::col(Asterisk).count())
        .into_tuple()
        .one(&state.database.reader)
        .await?;
    Ok(PushReach {
        is_configured: state.config.push_relay_url.is_some(),
        recipient_count: recipient_count.unwrap_or(0),
    })
}

/// Returns the recipients after `last_profile_id`, if any. SQLite joins their tokens, because the
/// driver's cost per returned row exceeds the cost of the scan.
pub(super) async fn load_batch(
    reader: &DatabaseConnection,
    audience: Audience,
    last_profile_id: &[u8],
) -> Result<Option<RecipientBatch>, DbErr> {
    let recipients = select_recipients(audience)
        .columns([Column::Id, Column::PushPlatform, Column::PushToken])
        .filter(Column::Id.gt(last_profile_id))
        .order_by_asc(Column::Id)
        .limit(BATCH_SIZE as u64);
    let query = Query::select()
        .expr_as(Expr::col(Column::Id).max(), "last_profile_id")
        .expr_as(Expr::col(Asterisk).count(), "recipient_count")
        .expr_as(concatenate_tokens(PushPlatform::Ios), "ios_tokens")
        .expr_as(concatenate_tokens(PushPlatform::Android), "android_tokens")
        .from_subquery(recipients.into_query(), "recipient")
        .and_having(Expr::col(Asterisk).count().gt(0))
        .take();
    let row = reader.query_one(&query).await?;
    row.map(|row| RecipientBatch::from_query_result(&row, ""))
        .transpose()
}

/// The master switch and the topic are on, and either province is unset or the two are equal.
fn select_recipients(audience: Audience) -> Select<Entity> {
    let topic_bit = audience.topic.to_topic_bit();
    Entity::find()
        .select_only()
        .filter(Column::NotificationsOn.eq(true))
        .filter(Column::PushPlatform.is_not_null())
        .filter(Expr::col(Column::TopicMask).bit_and(topic_bit).ne(0))
        .apply_if(audience.province, |select, province| {
            select.filter(Column::Province.eq(province).or(Column::Province.is_null()))
        })
}

fn concatenate_tokens(platform: PushPlatform) -> Expr {
    Expr::cust_with_values(
        "group_concat(push_token, ' ') FILTER (WHERE push_platform = ?)",
        [platform],
    )
}
