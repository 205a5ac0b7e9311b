export { useHardwareBack as useStepBack } from "@/hooks/useHardwareBack";
