//! The tag, length and value encoding of an EMV payload, and its checksum.

use crc::{CRC_16_IBM_3740, Crc};

use super::{QrError, VERSION, VERSION_TAG};

const MAX_PAYLOAD_LENGTH: usize = 512;
const CHECKSUM_TAG: &str = "63";
const CHECKSUM_LENGTH: usize = 4;
/// Polynomial 0x1021, initial value 0xFFFF.
const CHECKSUM: Crc<u16> = Crc::<u16>::new(&CRC_16_IBM_3740);

/// Tags and values, in payload order.
pub(super) struct Fields<'a>(Vec<(&'a str, &'a str)>);

impl<'a> Fields<'a> {
    /// Parses a whole payload and verifies its checksum.
    pub fn parse_payload(payload: &'a str) -> Result<Self, QrError> {
        if payload.chars().nth(MAX_PAYLOAD_LENGTH).is_some() {
            return Err(QrError::Invalid(format!(
                "length exceeds {MAX_PAYLOAD_LENGTH} characters"
            )));
        }
        if payload.chars().any(char::is_control) {
            return Err(QrError::Invalid("text has a control character".to_owned()));
        }
        let fields = Self::parse(payload)?;
        let [(VERSION_TAG, _), .., (CHECKSUM_TAG, checksum)] = fields.0[..] else {
            return Err(QrError::Invalid(format!(
                "tag {VERSION_TAG} is not first or tag {CHECKSUM_TAG} is not last"
            )));
        };
        let expected = calculate_checksum(&payload[..payload.len() - checksum.len()]);
        if !checksum.eq_ignore_ascii_case(&expected) {
            return Err(QrError::Invalid(format!("checksum is not {expected}")));
        }
        Ok(fields)
    }

    /// Parses a payload or a nested field.
    pub fn parse(mut text: &'a str) -> Result<Self, QrError> {
        let mut fields = Self(Vec::new());
        while !text.is_empty() {
            let (tag, value, rest) = split_field(text).ok_or_else(|| {
                QrError::Invalid(format!("field at index {} is malformed", fields.0.len()))
            })?;
            if fields.find(tag).is_some() {
                return Err(QrError::Invalid(format!("tag {tag} is repeated")));
            }
            fields.0.push((tag, value));
            text = rest;
        }
        Ok(fields)
    }

    pub fn find(&self, tag: &str) -> Option<&'a str> {
        let field = self.0.iter().find(|(field_tag, _)| *field_tag == tag);
        field.map(|&(_, value)| value)
    }

    /// Returns the trimmed value, which must not be blank.
    pub fn require(&self, tag: &str) -> Result<&'a str, QrError> {
        self.find(tag)
            .map(str::trim)
            .filter(|value| !value.is_empty())
            .ok_or_else(|| QrError::Invalid(format!("tag {tag} is missing or blank")))
    }
}

/// Returns the first field's tag and value, and the text after it. A length counts characters.
fn split_field(text: &str) -> Option<(&str, &str, &str)> {
    let (header, body) = text.split_at_checked(4)?;
    if !header.bytes().all(|byte| byte.is_ascii_digit()) {
        return None;
    }
    let (tag, length) = header.split_at(2);
    let mut boundaries = body
        .char_indices()
        .map(|(index, _)| index)
        .chain([body.len()]);
    let (value, rest) = body.split_at(boundaries.nth(length.parse().ok()?)?);
    Some((tag, value, rest))
}

pub(super) fn calculate_checksum(text: &str) -> String {
    format!("{:04X}", CHECKSUM.checksum(text.as_bytes()))
}

/// Each value must have at most 99 characters.
pub fn encode_fields(fields: &[(&str, &str)]) -> String {
    let encode_field =
        |(tag, value): &(&str, &str)| format!("{tag}{:02}{value}", value.chars().count());
    fields.iter().map(encode_field).collect()
}

/// Puts the version before `fields` and the checksum after them.
pub fn build_qr_payload(fields: &[(&str, &str)]) -> String {
    let text = format!(
        "{}{}{CHECKSUM_TAG}{CHECKSUM_LENGTH:02}",
        encode_fields(&[(VERSION_TAG, VERSION)]),
        encode_fields(fields),
    );
    format!("{text}{}", calculate_checksum(&text))
}
