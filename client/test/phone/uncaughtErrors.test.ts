import { subscribeToUncaughtErrors } from "@/services/device/uncaughtErrors";

test("a fatal error reaches React Native's handler only after it is reported", async () => {
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  const report = Promise.resolve();
  subscribeToUncaughtErrors(() => report);
  const error = new Error("fatal");

  ErrorUtils.getGlobalHandler()(error, true);
  expect(defaultHandler).not.toHaveBeenCalled();

  await report;
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});
