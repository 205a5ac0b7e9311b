import { zodResolver } from "@hookform/resolvers/zod";
import type { GearFields } from "@trailmuster/contract/gear";
import type { UnitSystem } from "@trailmuster/contract/profiles";
import { useMemo } from "react";
import { type UseFormReturn, useForm } from "react-hook-form";
import { createGearFormSchema, type GearFormValues } from "./gearForm";

export type GearForm = UseFormReturn<GearFormValues, unknown, GearFields>;

export function useGearForm(defaultValues: GearFormValues, unitSystem: UnitSystem): GearForm {
  const resolver = useMemo(() => zodResolver(createGearFormSchema(unitSystem)), [unitSystem]);
  return useForm({ defaultValues, resolver });
}
