crate::error_codes! {
    ID_NUMBER_MISMATCH = (UNPROCESSABLE_ENTITY, "id_number_mismatch", "That account has a different ID number");
}
