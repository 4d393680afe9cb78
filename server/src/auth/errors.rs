crate::error_codes! {
    PHONE_INVALID = (UNPROCESSABLE_ENTITY, "phone_invalid", "Enter a mobile number like 0917 123 4567");
    PHONE_FOREIGN = (UNPROCESSABLE_ENTITY, "phone_foreign", "Use a Philippine mobile number");
    PHONE_NOT_MOBILE = (UNPROCESSABLE_ENTITY, "phone_not_mobile", "That is a landline. Use a mobile number");
    CODE_INCORRECT = (UNPROCESSABLE_ENTITY, "code_incorrect", "That code is not right");
    CODE_EXPIRED = (UNPROCESSABLE_ENTITY, "code_expired", "That code has expired. Get a new one");
    CODE_SEND_LIMITED = (TOO_MANY_REQUESTS, "code_send_limited", "Too many codes sent. Try again later");
    CODE_GUESS_LIMITED = (TOO_MANY_REQUESTS, "code_guess_limited", "Too many wrong codes. Try again later");
    SMS_UNAVAILABLE = (SERVICE_UNAVAILABLE, "sms_unavailable", "We couldn't send the text. Please try again");
    PIN_MALFORMED = (UNPROCESSABLE_ENTITY, "pin_malformed", "Your PIN has 6 digits");
    PIN_NOT_SET = (UNPROCESSABLE_ENTITY, "pin_not_set", "Finish your application to set a PIN");
    PIN_INCORRECT = (UNPROCESSABLE_ENTITY, "pin_incorrect", "That PIN is not right");
    PIN_LOCKED = (TOO_MANY_REQUESTS, "pin_locked", "Too many wrong tries. Your PIN is locked for now");
}
