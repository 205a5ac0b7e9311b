import { DAY_MS } from "@trailmuster/contract/durations";
import { REQUEST_FAULTS } from "./faultyNetwork";
import type { SimulatedDevice } from "./simulatedDevice";

/** Kills the app in place of a later storage write, which can be at any step of any operation. */
function killAtWrite(device: SimulatedDevice, choice: number, killedDevices: Set<SimulatedDevice>) {
  let remainingCount = choice % 6;
  device.disk.beforeWrite = () => {
    if (remainingCount-- > 0) return;
    device.disk.beforeWrite = () => {};
    device.manager.stop();
    killedDevices.add(device);
    throw new Error("The app was killed");
  };
}

export const DEVICE_FAULTS = {
  loseSignal: (device, choice) => device.setConnected(false, choice % 2 === 0),
  regainSignal: (device, choice) => device.setConnected(true, choice % 4 > 0),
  failRead: ({ network }, choice) =>
    network.readFaults.push(REQUEST_FAULTS[choice % REQUEST_FAULTS.length]),
  releaseDelayed: ({ network }) => network.releaseDelayed(),
  dropFrame: ({ network }) => network.droppedFrameCount++,
  makeSocketsHalfOpen: ({ network }) => network.makeSocketsHalfOpen(),
  closeSockets: ({ network }) => network.closeSockets(),
  skewClock: ({ clock }, choice) => clock.setSkew((choice - 50) * 30 * DAY_MS),
  enterForeground: ({ engine }) => engine.handleForeground(),
  killNow: device => device.restart(),
  killAtWrite,
  fallBehind: (device, choice) => choice % 3 === 0 && device.setOutdated(true),
} satisfies Record<string, typeof killAtWrite>;
