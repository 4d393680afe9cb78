export const chatErrors = {
  message_empty: 'Write a message first.',
  message_too_long: 'Keep a message to 2,000 characters.',
  message_rate_limited: "That's a lot of messages at once.",
  thread_claimed: 'Another agent is answering this chat.',
  thread_changed: 'A new message came in. Read it first.',
};
