crate::error_codes! {
    SIGNATURE_INVALID = (UNAUTHORIZED, "signature_invalid", "The signature is not valid");
}
