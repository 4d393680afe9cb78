crate::error_codes! {
    PHOTO_UNREADABLE = (UNPROCESSABLE_ENTITY, "photo_unreadable", "We couldn't open that photo. Use a JPEG or PNG");
    PHOTO_TOO_LARGE = (PAYLOAD_TOO_LARGE, "photo_too_large", "That photo is too large. Use one under 10 MB and 20 megapixels");
    PHOTO_LIMITED = (TOO_MANY_REQUESTS, "photo_limited", "Too many photos sent. Try again later");
}
