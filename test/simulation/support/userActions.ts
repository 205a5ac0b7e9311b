// Each file in ../actions lists what a user can do to one kind of record. It may export:
// - changeActions: `{ type, build(input), hasUndo? }`. `build` returns the change's other fields,
//   less its `tripId`, or nothing if the screen offers no such action.
// - onlineActions: `{ weight, run(api, input, otherApi) }`, for the calls that screens make directly.
// - assertTripInvariants(view, { isSharedTrip }), which checks the server's records after a schedule.
const modules = Object.values(import.meta.glob("../actions/*.ts", { eager: true }));

export const CHANGE_ACTIONS = modules.flatMap(module => module.changeActions ?? []);
export const ONLINE_ACTIONS = modules.flatMap(module => module.onlineActions ?? []);
export const TRIP_INVARIANTS = modules.flatMap(module => module.assertTripInvariants ?? []);
