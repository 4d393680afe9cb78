//! The operations in the OpenAPI document, and the fields of their requests.

use std::fmt;

use gaan_server::http::build_openapi_document;
use reqwest::Method;
use serde_json::{Value, json};

#[derive(Clone, Copy, PartialEq)]
pub enum BodyKind {
    None,
    Json,
    Multipart,
}

pub struct Operation {
    pub method: Method,
    pub path: String,
    /// Empty for a public route.
    pub roles: Vec<String>,
    pub body_kind: BodyKind,
    /// One object with the properties `path`, `query` and `body`, and no `$ref`.
    pub schema: Value,
}

pub struct Field<'a> {
    /// A JSON pointer into the request, such as `/body/loanId` or `/path/id`.
    pub pointer: String,
    pub schema: &'a Value,
}

impl fmt::Display for Operation {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{} {}", self.method, self.path)
    }
}

impl Operation {
    /// Includes nested objects and arrays, and the first item of each array.
    pub fn list_fields(&self) -> Vec<Field<'_>> {
        let mut fields = Vec::new();
        for (location, schema) in list_properties(&self.schema) {
            collect_children(&format!("/{location}"), schema, &mut fields);
        }
        fields
    }

    pub fn allows_role(&self, role: &str) -> bool {
        self.roles.iter().any(|allowed| allowed == role)
    }
}

/// Reads come first and deletions last, so that a test can use one set of resources for all.
pub fn list_operations() -> Vec<Operation> {
    let document = serde_json::to_value(build_openapi_document()).unwrap();
    let mut operations = Vec::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        for (method, description) in item.as_object().unwrap() {
            operations.push(parse_operation(&document, method, path, description));
        }
    }
    operations.sort_by_key(|operation| {
        (
            operation.method != Method::GET,
            operation.method == Method::DELETE,
        )
    });
    operations
}

pub fn list_properties(schema: &Value) -> impl Iterator<Item = (&String, &Value)> {
    schema["properties"].as_object().into_iter().flatten()
}

pub fn list_items(array: &Value) -> impl Iterator<Item = &Value> {
    array.as_array().into_iter().flatten()
}

fn parse_operation(document: &Value, method: &str, path: &str, description: &Value) -> Operation {
    let content = &description["requestBody"]["content"];
    let body_kind = match content
        .as_object()
        .and_then(|content| content.keys().next())
        .map(String::as_str)
    {
        None => BodyKind::None,
        Some("application/json") => BodyKind::Json,
        Some("multipart/form-data") => BodyKind::Multipart,
        Some(other) => panic!("{method} {path} has the unsupported content type {other}"),
    };
    let mut schema = json!({
        "type": "object",
        "required": ["path", "query", "body"],
        "properties": { "path": build_parameter_schema(description, "path"), "query": build_parameter_schema(description, "query") },
    });
    if body_kind == BodyKind::Json {
        schema["properties"]["body"] = content["application/json"]["schema"].clone();
    }
    let requirements = list_items(&description["security"]).filter_map(Value::as_object);
    Operation {
        method: method.to_uppercase().parse().unwrap(),
        path: path.to_owned(),
        roles: requirements
            .flat_map(|requirement| requirement.keys().cloned())
            .collect(),
        body_kind,
        schema: simplify_schema(document, &schema),
    }
}

fn build_parameter_schema(description: &Value, location: &str) -> Value {
    let (mut properties, mut required_names) = (json!({}), Vec::new());
    for parameter in
        list_items(&description["parameters"]).filter(|parameter| parameter["in"] == location)
    {
        let name = parameter["name"].as_str().unwrap();
        properties[name] = parameter["schema"].clone();
        if parameter["required"] == true {
            required_names.push(name);
        }
    }
    json!({ "type": "object", "properties": properties, "required": required_names })
}

/// Inlines each `$ref`, merges each `allOf`, and reduces a nullable type to its other type.
fn simplify_schema(document: &Value, schema: &Value) -> Value {
    if let Some(reference) = schema["$ref"].as_str() {
        return simplify_schema(document, document.pointer(&reference[1..]).unwrap());
    }
    let variants: Vec<_> = list_items(&schema["oneOf"])
        .chain(list_items(&schema["anyOf"]))
        .filter(|variant| variant["type"] != "null")
        .collect();
    match variants[..] {
        [] => {}
        [variant] => return simplify_schema(document, variant),
        _ => panic!("request schemas with several variants are not supported: {schema}"),
    }
    let mut simplified = schema.clone();
    if let Some(non_null_type) = list_items(&schema["type"]).find(|&name| name != "null") {
        simplified["type"] = non_null_type.clone();
    }
    if schema["items"].is_object() {
        simplified["items"] = simplify_schema(document, &schema["items"]);
    }
    for (name, property) in list_properties(schema) {
        simplified["properties"][name] = simplify_schema(document, property);
    }
    for part in list_items(&schema["allOf"]).map(|part| simplify_schema(document, part)) {
        simplified["type"] = json!("object");
        simplified["required"] = list_items(&simplified["required"])
            .chain(list_items(&part["required"]))
            .cloned()
            .collect();
        for (name, property) in list_properties(&part) {
            simplified["properties"][name] = property.clone();
        }
    }
    simplified
}

fn collect_children<'a>(pointer: &str, schema: &'a Value, fields: &mut Vec<Field<'a>>) {
    let item = schema.get("items").map(|item| ("0", item));
    for (name, child) in list_properties(schema)
        .map(|(name, child)| (name.as_str(), child))
        .chain(item)
    {
        let pointer = format!("{pointer}/{name}");
        collect_children(&pointer, child, fields);
        fields.push(Field {
            pointer,
            schema: child,
        });
    }
}
