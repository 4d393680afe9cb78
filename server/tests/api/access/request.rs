//! Builds and sends a request, held as one JSON object with `path`, `query` and `body`.

use std::io::Cursor;

use gaan_server::gateway::{SIGNATURE_HEADER, TIMESTAMP_HEADER, sign_callback};
use image::{DynamicImage, ImageFormat};
use rand::{RngExt, rngs::StdRng, seq::IndexedRandom};
use reqwest::{
    RequestBuilder,
    multipart::{Form, Part},
};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    document::{BodyKind, Operation, list_items, list_properties},
    examples::find_example,
    identifiers::{Identifier, find_identifier},
    owner::Owner,
};
use crate::support::{Client, TestApp, TestResponse};

pub struct RequestGenerator<'a> {
    pub operation: &'a Operation,
    /// Supplies the ids.
    pub owner: &'a Owner,
    /// Varies enums and leaves out optional fields. Without it, the request has every field.
    pub rng: Option<&'a mut StdRng>,
    /// A pointer to a field that is never left out.
    pub kept_pointer: &'a str,
}

impl RequestGenerator<'_> {
    pub fn generate_request(mut self) -> Value {
        self.generate_value("", &self.operation.schema)
    }

    fn generate_value(&mut self, pointer: &str, schema: &Value) -> Value {
        match find_identifier(self.operation, pointer, schema) {
            Some(Identifier::Owned(resource) | Identifier::Shared(resource)) => {
                return json!(self.owner.get_id(resource));
            }
            Some(Identifier::Generated) => return json!(Uuid::new_v4()),
            None => {}
        }
        let variants = schema["enum"].as_array().filter(|_| self.flip_coin());
        if let (Some(variants), Some(rng)) = (variants, &mut self.rng) {
            return variants.choose(rng).unwrap().clone();
        }
        let example = find_example(self.owner, pointer).or_else(|| schema["enum"].get(0).cloned());
        example.unwrap_or_else(
            || match (schema["type"].as_str(), schema["format"].as_str()) {
                (Some("object"), _) => self.generate_object(pointer, schema),
                (Some("array"), _) => {
                    json!([self.generate_value(&format!("{pointer}/0"), &schema["items"])])
                }
                (Some("boolean"), _) => json!(self.flip_coin()),
                (Some("integer" | "number"), _) => json!(10),
                (Some("string"), Some("date")) => json!("2027-01-10"),
                (Some("string"), Some("date-time")) => json!("2027-01-10T01:00:00Z"),
                (Some("string"), _) => schema
                    .get("example")
                    .cloned()
                    .unwrap_or(json!("Sample text")),
                _ => panic!(
                    "{} has an unsupported schema at {pointer}: {schema}",
                    self.operation
                ),
            },
        )
    }

    fn generate_object(&mut self, pointer: &str, schema: &Value) -> Value {
        let mut object = json!({});
        for (name, property) in list_properties(schema) {
            let pointer = format!("{pointer}/{name}");
            let is_kept = self.kept_pointer.starts_with(&pointer)
                || list_items(&schema["required"]).any(|required| required == name);
            // No text is a valid cursor of every list.
            if is_kept || (name != "cursor" && !self.flip_coin()) {
                object[name] = self.generate_value(&pointer, property);
            }
        }
        object
    }

    fn flip_coin(&mut self) -> bool {
        self.rng.as_mut().is_some_and(|rng| rng.random())
    }
}

/// A valid request with every field, and with `owner`'s ids.
pub fn generate_full_request(operation: &Operation, owner: &Owner) -> Value {
    RequestGenerator {
        operation,
        owner,
        rng: None,
        kept_pointer: "",
    }
    .generate_request()
}

pub async fn send_request(
    app: &TestApp,
    client: &Client,
    operation: &Operation,
    request: &Value,
) -> TestResponse {
    let builder = start_request(client, operation, request);
    let builder = match operation.body_kind {
        BodyKind::None => builder,
        BodyKind::Json => attach_json(app, builder, request["body"].to_string()),
        BodyKind::Multipart => attach_photo(builder, encode_image(ImageFormat::Png)),
    };
    client.send(builder).await
}

/// The request without its body.
pub fn start_request(client: &Client, operation: &Operation, request: &Value) -> RequestBuilder {
    let mut path = operation.path.clone();
    for (name, value) in list_parameters(&request["path"]) {
        let encoded: String = value.bytes().map(|byte| format!("%{byte:02X}")).collect();
        path = path.replace(&format!("{{{name}}}"), &encoded);
    }
    client
        .build_request(operation.method.clone(), &path)
        .query(&list_parameters(&request["query"]))
        .header("idempotency-key", Uuid::new_v4().to_string())
}

/// Also signs the body, so that a gateway callback reaches its handler.
pub fn attach_json(app: &TestApp, builder: RequestBuilder, body: String) -> RequestBuilder {
    let timestamp = app.state.now().timestamp().to_string();
    let signature = sign_callback(
        &app.state.secrets.gateway_callback_key,
        &timestamp,
        body.as_bytes(),
    );
    builder
        .header("content-type", "application/json")
        .header(TIMESTAMP_HEADER, timestamp)
        .header(SIGNATURE_HEADER, signature)
        .body(body)
}

pub fn attach_photo(builder: RequestBuilder, content: Vec<u8>) -> RequestBuilder {
    builder.multipart(Form::new().part("photo", Part::bytes(content).file_name("photo")))
}

pub fn encode_image(format: ImageFormat) -> Vec<u8> {
    let mut content = Cursor::new(Vec::new());
    DynamicImage::new_rgb8(64, 64)
        .write_to(&mut content, format)
        .unwrap();
    content.into_inner()
}

fn list_parameters(object: &Value) -> Vec<(&String, String)> {
    let format_value = |value: &Value| {
        value
            .as_str()
            .map_or_else(|| value.to_string(), str::to_owned)
    };
    object
        .as_object()
        .into_iter()
        .flatten()
        .map(|(name, value)| (name, format_value(value)))
        .collect()
}
