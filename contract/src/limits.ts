/** Lengths in Unicode code points, counted after trimming. */
export const TEXT_LIMITS = {
  displayName: 40,
  tripName: 60,
  location: 200,
  tripNotes: 2000,
  inviteLabel: 40,
  phone: 40,
  memberDetail: 200,
  gearName: 60,
  gearCategory: 60,
  gearNote: 1000,
  message: 1000,
  entryNote: 500,
  expenseTitle: 100,
  paymentNote: 200,
  windowId: 100,
  searchQuery: 200,
} as const;

export const COUNT_LIMITS = {
  membersPerTrip: 100,
  /** Counts removed guests too. */
  guestsPerTrip: 500,
  crewInvitationsPerDay: 100,
  gearItemsPerTrip: 2000,
  openInvitesPerTrip: 100,
  permitsPerTrip: 20,
  expensesPerTrip: 20_000,
  paymentsPerTrip: 5000,
  peoplePerExpense: 200,
  dateOptionsPerTrip: 20,
  requestedDates: 10,
  groupSize: 999,
  windowsPerWatch: 100,
  tripsPerUser: 500,
  watchesPerUser: 200,
  socketsPerUser: 100,
  gearQuantity: 99,
  gearListRows: 1000,
  messagesPerPage: 200,
  activityPerPage: 100,
  galleryPhotos: 20,
} as const;

export const BYTE_LIMITS = {
  requestBody: 64 * 1024,
  socketFrame: 16 * 1024,
  gearListFile: 1024 * 1024,
  avatar: 5 * 1024 * 1024,
} as const;
