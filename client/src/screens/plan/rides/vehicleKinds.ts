import carIcon from "@iconify-icons/mdi/car-outline";
import boatIcon from "@iconify-icons/mdi/kayaking";

export const VEHICLE_KIND_DETAILS = {
  car: {
    label: "Car",
    heading: "Cars",
    icon: carIcon,
    neededSeat: "a ride",
    driverLabel: "Driver",
    plateLabel: "Plate (optional)",
    notePlaceholder: "Leaves Boise, Mon 7:00 AM",
  },
  boat: {
    label: "Boat",
    heading: "Boats",
    icon: boatIcon,
    neededSeat: "a boat",
    driverLabel: "Captain",
    plateLabel: "Registration (optional)",
    notePlaceholder: "Carries the kitchen",
  },
} as const;
