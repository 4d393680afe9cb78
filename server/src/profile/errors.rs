crate::error_codes! {
    EMAIL_INVALID = (UNPROCESSABLE_ENTITY, "email_invalid", "Enter an email like maria@example.com");
    ID_NUMBER_INCORRECT = (UNPROCESSABLE_ENTITY, "id_number_incorrect", "That is not the ID number you applied with");
    ID_GUESS_LIMITED = (TOO_MANY_REQUESTS, "id_guess_limited", "Too many wrong ID numbers. Try again later, or chat with us");
}
