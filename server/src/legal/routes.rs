use axum::extract::State;
use serde::Deserialize;
use utoipa::IntoParams;

use super::document::{LegalDocument, LegalDocumentKind, render_document};
use crate::{
    AppState,
    domain::language::Language,
    http::{Json, Path, Query},
    settings::Lender,
};

/// Returns the lender's corporate name, registration numbers and contact details.
#[utoipa::path(get, path = "/lender", tag = "legal", responses((status = OK, body = Lender)))]
pub async fn get_lender(State(state): State<AppState>) -> Json<Lender> {
    Json(state.settings.lender.clone())
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct LegalQuery {
    /// The default is `en`.
    #[param(inline)]
    language: Option<Language>,
}

/// Returns the terms or the privacy notice.
#[utoipa::path(get, path = "/legal/{document}", tag = "legal",
    params(("document" = inline(LegalDocumentKind), Path), LegalQuery),
    responses((status = OK, body = LegalDocument)))]
pub async fn get_legal_document(
    State(state): State<AppState>,
    Path(kind): Path<LegalDocumentKind>,
    Query(query): Query<LegalQuery>,
) -> Json<LegalDocument> {
    let language = query.language.unwrap_or(Language::En);
    Json(render_document(kind, language, &state.settings.lender))
}
