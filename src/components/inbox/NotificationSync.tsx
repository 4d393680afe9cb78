/** Mounted beside the navigator for as long as a borrower is signed in. */
export function NotificationSync() {
  return null;
}
