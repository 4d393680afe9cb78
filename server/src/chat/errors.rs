crate::error_codes! {
    MESSAGE_EMPTY = (UNPROCESSABLE_ENTITY, "message_empty", "Write a message first");
    MESSAGE_TOO_LONG = (UNPROCESSABLE_ENTITY, "message_too_long", "Keep a message to 2,000 characters");
    MESSAGE_RATE_LIMITED = (TOO_MANY_REQUESTS, "message_rate_limited", "That's a lot of messages at once. Please wait a little");
    THREAD_CLAIMED = (CONFLICT, "thread_claimed", "Another agent is answering this chat");
    THREAD_CHANGED = (CONFLICT, "thread_changed", "A new message came in. Read it first");
}
