import { zodResolver } from "@hookform/resolvers/zod";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { guestFieldsSchema } from "@trailmuster/contract/members";
import { formatCount } from "@trailmuster/contract/pluralize";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";
import { FormScreen } from "@/components/forms/FormScreen";
import { FormTextField } from "@/components/forms/FormTextField";
import { TripGate } from "@/components/layout/TripGate";
import { Text } from "@/components/text/Text";
import { getJoinedMembers } from "@/core/members";
import type { ScreenProps } from "@/core/routes";
import { useSync } from "@/hooks/useSync";
import { useToast } from "@/hooks/useToast";
import type { TripView } from "@/sync/views";
import { NAMES_INPUT_PROPS, splitNames } from "../invites/inviteForms";
import { PaysOwnWayField } from "./PaysOwnWayField";

const TITLE = "Add a guest";

interface GuestForm {
  names: string;
  paysOwnWay: boolean;
}

function createGuestFormSchema(remainingCapacity: number): z.ZodType<GuestForm, GuestForm> {
  return z.object({
    names: z.string().superRefine((input, context) => {
      const names = splitNames(input);
      const namesSchema = z
        .array(guestFieldsSchema.shape.displayName)
        .min(1, "Enter a name.")
        .max(
          remainingCapacity,
          `A trip holds ${COUNT_LIMITS.membersPerTrip} people, and this one has room for ${remainingCapacity} more.`,
        );
      const issue = namesSchema.safeParse(names).error?.issues[0];
      if (issue) context.addIssue(issue.message);
    }),
    paysOwnWay: z.boolean(),
  });
}

function AddGuestForm({ view: { trip, members } }: { view: TripView }): ReactNode {
  const { submit } = useSync();
  const showToast = useToast();
  const [isSaved, setIsSaved] = useState(false);
  const remainingCapacity = Math.max(
    COUNT_LIMITS.membersPerTrip - getJoinedMembers(members).length,
    0,
  );
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createGuestFormSchema(remainingCapacity)),
    defaultValues: { names: "", paysOwnWay: false },
  });
  const { isSubmitting } = formState;
  const nameCount = splitNames(useWatch({ control, name: "names" })).length;

  async function addGuests({ names: input, paysOwnWay }: GuestForm): Promise<void> {
    const names = splitNames(input);
    const receipts = await Promise.all(
      names.map(displayName =>
        submit({
          type: "guest.add",
          tripId: trip.id,
          guest: { id: randomUUID(), displayName, paysOwnWay },
        }),
      ),
    );
    const unsavedNames = names.filter((_name, index) => receipts[index] === null);
    if (unsavedNames.length > 0) return setValue("names", unsavedNames.join(", "));
    showToast({
      message: `Added ${names.length === 1 ? names[0] : formatCount(names.length, "guest")}`,
    });
    setIsSaved(true);
  }

  function submitForm(): void {
    if (!isSubmitting && !isSaved) handleSubmit(addGuests)();
  }

  return (
    <FormScreen
      title={TITLE}
      subtitle={trip.name}
      isDirty={nameCount > 0}
      isSaved={isSaved}
      saveLabel={nameCount > 1 ? `Add ${nameCount} guests` : "Add guest"}
      onSave={submitForm}
    >
      <Text variant="small" color="quiet">
        A guest needs no account. They are counted, bring gear and share costs, and you act for
        them.
      </Text>
      <FormTextField
        {...NAMES_INPUT_PROPS}
        control={control}
        name="names"
        label="Guest's name"
        hint="Separate several names with commas."
        autoFocus
        onSubmitEditing={submitForm}
      />
      <PaysOwnWayField
        control={control}
        name="paysOwnWay"
        hint="Otherwise you settle their share of the costs."
      />
    </FormScreen>
  );
}

export function AddGuestScreen({ route }: ScreenProps<"AddGuest">): ReactNode {
  return (
    <TripGate tripId={route.params.tripId} title={TITLE}>
      {view => <AddGuestForm view={view} />}
    </TripGate>
  );
}
