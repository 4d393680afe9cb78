crate::error_codes! {
    FULL_NAME_INVALID = (UNPROCESSABLE_ENTITY, "full_name_invalid", "Enter your first and last name as on your ID, without numbers");
    BIRTH_DATE_INVALID = (UNPROCESSABLE_ENTITY, "birth_date_invalid", "Check your birth date");
    LOCALITY_UNKNOWN = (UNPROCESSABLE_ENTITY, "locality_unknown", "Choose your city or municipality from the list");
    ID_NUMBER_INVALID = (UNPROCESSABLE_ENTITY, "id_number_invalid", "That number doesn't match this type of ID");
    ID_NUMBER_IS_PSN = (UNPROCESSABLE_ENTITY, "id_number_is_psn", "Use the 16-digit card number on the front, not your 12-digit PSN");
    KYC_PHOTO_MISSING = (UNPROCESSABLE_ENTITY, "kyc_photo_missing", "Take this photo to continue");
    SELFIE_RETAKE_REQUIRED = (UNPROCESSABLE_ENTITY, "selfie_retake_required", "We couldn't see your face clearly. Take your selfie again");
    APPLICATION_EXISTS = (CONFLICT, "application_exists", "We already have your application");
    APPLICATION_LIMITED = (TOO_MANY_REQUESTS, "application_limited", "Too many applications today. Try again later");
    APPLICATION_NOT_IN_REVIEW = (CONFLICT, "application_not_in_review", "This application was already decided");
    ID_ALREADY_APPROVED = (CONFLICT, "id_already_approved", "This ID already has a limit on another account");
    CREDIT_LIMIT_INVALID = (UNPROCESSABLE_ENTITY, "credit_limit_invalid", "Enter a limit from ₱500 to ₱150,000");
}
