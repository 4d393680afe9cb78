//! Tests that read the OpenAPI document, so that they cover a new route without a change.

mod document;
mod examples;
mod fuzzing;
mod identifiers;
mod isolation;
mod limits;
mod owner;
mod request;
mod roles;
