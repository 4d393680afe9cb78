//! Cursor pagination.

use std::str::FromStr;

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::{ApiResult, errors::FIELD_INVALID};

const DEFAULT_PAGE_SIZE: u16 = 30;
const MAX_PAGE_SIZE: u16 = 100;

#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
    /// From 1 to 100. The default is 30.
    pub limit: Option<u16>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl PageQuery {
    pub fn parse_cursor<C: FromStr>(&self) -> ApiResult<Option<C>> {
        let cursor = self.cursor.as_deref().map(str::parse).transpose();
        cursor.map_err(|_| FIELD_INVALID.for_field("cursor", "cursor is not a nextCursor value"))
    }

    /// The SQL `LIMIT`. Its one extra row shows whether another page exists.
    pub fn get_row_limit(&self) -> i64 {
        i64::from(self.get_page_size()) + 1
    }

    pub fn build_page<T, C: ToString>(
        &self,
        mut rows: Vec<T>,
        get_cursor: impl Fn(&T) -> C,
    ) -> Page<T> {
        let page_size = usize::from(self.get_page_size());
        let has_next_page = rows.len() > page_size;
        rows.truncate(page_size);
        let next_cursor = rows
            .last()
            .filter(|_| has_next_page)
            .map(|row| get_cursor(row).to_string());
        Page {
            items: rows,
            next_cursor,
        }
    }

    fn get_page_size(&self) -> u16 {
        self.limit
            .unwrap_or(DEFAULT_PAGE_SIZE)
            .clamp(1, MAX_PAGE_SIZE)
    }
}
