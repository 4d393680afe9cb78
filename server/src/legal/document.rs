use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{domain::language::Language, settings::Lender};

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LegalDocumentKind {
    Terms,
    Privacy,
}

#[derive(Serialize, ToSchema)]
pub struct LegalDocument {
    sections: Vec<LegalSection>,
}

#[derive(Serialize, ToSchema)]
pub struct LegalSection {
    heading: String,
    /// Plain text.
    paragraphs: Vec<String>,
}

/// In the source files, `# ` starts a section and every other line is a paragraph.
pub(super) fn render_document(
    kind: LegalDocumentKind,
    language: Language,
    lender: &Lender,
) -> LegalDocument {
    let source = match (kind, language) {
        (LegalDocumentKind::Terms, Language::En) => include_str!("texts/terms.en.md"),
        (LegalDocumentKind::Terms, Language::Fil) => include_str!("texts/terms.fil.md"),
        (LegalDocumentKind::Privacy, Language::En) => include_str!("texts/privacy.en.md"),
        (LegalDocumentKind::Privacy, Language::Fil) => include_str!("texts/privacy.fil.md"),
    };
    let mut sections: Vec<LegalSection> = Vec::new();
    for line in source.lines().filter(|line| !line.is_empty()) {
        if let Some(heading) = line.strip_prefix("# ") {
            sections.push(LegalSection {
                heading: heading.to_owned(),
                paragraphs: Vec::new(),
            });
        } else if let Some(section) = sections.last_mut() {
            let paragraph = line
                .replace("{lender}", &lender.corporate_name)
                .replace("{email}", &lender.support_email);
            section.paragraphs.push(paragraph);
        }
    }
    LegalDocument { sections }
}
