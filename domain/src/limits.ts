/** Inclusive upper bounds, shared by the app's forms and the server's schemas. */
export const LIMITS = {
  membersPerNight: 100,
  guestsPerNight: 100,
  stopsPerNight: 50,
  roundsPerNight: 500,
  billsPerNight: 50,
  itemsPerBill: 300,
  quantity: 999,
  amount: 1_000_000_000,
  messageLength: 4000,
  reactionsPerUserAndMessage: 20,
  titleLength: 120,
  addressLength: 200,
  displayNameLength: 50,
  emailLength: 254,
  jsonBodyBytes: 256 * 1024,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 50_000_000,
  importFileBytes: 50 * 1024 * 1024,
  importRecords: 200_000,
} as const;

/** One mailbox address, without display name, comment or list separator. */
export const EMAIL_PATTERN =
  /^[^\s@<>()[\],;:"\\]+@([^\s@<>()[\],;:"\\.]+\.)+[^\s@<>()[\],;:"\\.]{2,}$/;
