//! The parts of the OpenAPI document that all routes share.

use utoipa::{
    OpenApi as _,
    openapi::{
        Content, ObjectBuilder, OpenApi, Ref, ResponseBuilder, Type,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use super::{ErrorCode, error::Problem};
use crate::live::LiveEvent;

#[derive(utoipa::OpenApi)]
#[openapi(info(title = "Gaan API"), components(schemas(Problem, LiveEvent)))]
struct BaseDocument;

/// Adds the error codes, the error response, and one bearer scheme per role.
pub(super) fn complete_document(routes: OpenApi, error_codes: &[&ErrorCode]) -> OpenApi {
    let mut document = BaseDocument::openapi().merge_from(routes);
    document.info.license = None;

    let components = document.components.get_or_insert_default();
    let mut code_names: Vec<_> = error_codes.iter().map(|error| error.code).collect();
    code_names.sort_unstable();
    let code_schema = ObjectBuilder::new()
        .schema_type(Type::String)
        .enum_values(Some(code_names));
    components
        .schemas
        .insert("ErrorCode".to_owned(), code_schema.into());
    for role in ["borrower", "agent", "cashier"] {
        components.add_security_scheme(
            role,
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    }

    let problem_content = Content::new(Some(Ref::from_schema_name("Problem")));
    let problem_response = ResponseBuilder::new()
        .description("The request was refused or failed")
        .content("application/problem+json", problem_content)
        .build();
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.patch,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), problem_response.clone().into());
        }
    }
    document
}
