/** For a trip with `TRIP_FIELDS`: due out at 3 PM on its last day, and help at noon on the next. */
export const SAFETY_FIELDS = {
  contactName: "Rosa",
  dueOutAt: "2099-08-04T21:00:00.000Z",
  callForHelpAt: "2099-08-05T18:00:00.000Z",
  timeZone: "America/Boise",
  whoToCall: "County sheriff, 208-555-0142",
};
