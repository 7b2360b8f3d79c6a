//! The parts of the OpenAPI document that no handler declares.

use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{ApiKey, ApiKeyValue, Http, HttpAuthScheme, SecurityScheme},
    },
};

use super::staff_auth::SESSION_COOKIE_NAME;
use crate::{entities::province::Province, error::Problem};

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Qapha API",
        description = "The API of the Qapha app and staff console."
    ),
    components(schemas(Problem, Province))
)]
struct BaseDocument;

/// Adds the title, the security schemes and each operation's problem response to `routes`.
pub fn complete_document(routes: openapi::OpenApi) -> openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(routes);
    document.info.license = None;
    add_security_schemes(&mut document);
    add_problem_responses(&mut document);
    document
}

fn add_security_schemes(document: &mut openapi::OpenApi) {
    let components = document.components.get_or_insert_default();
    let token = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    components.add_security_scheme("citizenToken", token);
    let cookie = ApiKey::Cookie(ApiKeyValue::new(SESSION_COOKIE_NAME));
    components.add_security_scheme("staffSession", SecurityScheme::ApiKey(cookie));
}

fn add_problem_responses(document: &mut openapi::OpenApi) {
    let content = Content::new(Some(Ref::from_schema_name("Problem")));
    let response = ResponseBuilder::new()
        .description("A refusal or failure. 429 and 503 carry Retry-After.")
        .content("application/problem+json", content)
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), response.clone().into());
        }
    }
}
