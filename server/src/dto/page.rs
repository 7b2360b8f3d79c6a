//! Lists and keyset paging.

use base64::{Engine, engine::general_purpose::URL_SAFE_NO_PAD};
use serde::{Serialize, de::DeserializeOwned};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, FieldErrorCode};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// The `cursor` parameter of the next page; absent on the last page.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    /// A whole list.
    pub fn from_items(items: Vec<T>) -> Self {
        Self {
            items,
            next_cursor: None,
        }
    }

    /// `rows` come from a query limited to `page_size + 1`; the extra row shows that more follow.
    pub fn from_rows<K: Serialize>(
        mut rows: Vec<T>,
        page_size: u64,
        get_sort_key: impl Fn(&T) -> K,
    ) -> Self {
        let has_next_page = rows.len() as u64 > page_size;
        rows.truncate(page_size as usize);
        let last_row = rows.last().filter(|_| has_next_page);
        let next_cursor = last_row.map(|row| encode_cursor(&get_sort_key(row)));
        Self {
            items: rows,
            next_cursor,
        }
    }

    pub fn map_items<U>(self, convert_item: impl FnMut(T) -> U) -> Page<U> {
        Page {
            items: self.items.into_iter().map(convert_item).collect(),
            next_cursor: self.next_cursor,
        }
    }
}

fn encode_cursor(sort_key: &impl Serialize) -> String {
    URL_SAFE_NO_PAD.encode(serde_json::to_vec(sort_key).expect("a sort key serialises to JSON"))
}

/// Returns the sort key of the previous page's last row.
pub fn decode_cursor<K: DeserializeOwned>(cursor: Option<&str>) -> ApiResult<Option<K>> {
    let Some(cursor) = cursor else {
        return Ok(None);
    };
    let json = URL_SAFE_NO_PAD.decode(cursor).ok();
    json.and_then(|json| serde_json::from_slice(&json).ok())
        .map(Some)
        .ok_or_else(|| ApiError::invalid_field("cursor", FieldErrorCode::Invalid))
}
