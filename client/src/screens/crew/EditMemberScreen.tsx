import { zodResolver } from "@hookform/resolvers/zod";
import eyeIcon from "@iconify-icons/mdi/eye-outline";
import historyIcon from "@iconify-icons/mdi/history";
import { useQuery } from "@tanstack/react-query";
import {
  canActFor,
  guestFieldsSchema,
  isGuest,
  MEMBER_DETAIL_FIELDS,
  type Member,
  type MemberDetails,
  memberDetailsSchema,
} from "@trailmuster/contract/members";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import type * as z from "zod";
import { Button } from "@/components/controls/Button";
import { Banner } from "@/components/feedback/Banner";
import { EmptyState } from "@/components/feedback/EmptyState";
import { FormScreen } from "@/components/forms/FormScreen";
import { FormTextField } from "@/components/forms/FormTextField";
import { pickChangedFields } from "@/core/changedFields";
import type { ScreenProps } from "@/core/routes";
import { useApi } from "@/hooks/useApi";
import { useSync } from "@/hooks/useSync";
import { fetchLatestDetails } from "@/services/api/members";
import type { TripView } from "@/sync/views";
import { MemberFrame, MemberGate } from "./MemberGate";
import { DETAIL_DISPLAYS } from "./memberDetails";
import { PaysOwnWayField } from "./PaysOwnWayField";

const memberFormSchema = memberDetailsSchema.extend(guestFieldsSchema.shape);
type MemberFormValues = z.infer<typeof memberFormSchema>;

function hasDetails(details: MemberDetails): boolean {
  return MEMBER_DETAIL_FIELDS.some(field => details[field] !== "");
}

/** Offers what the user told another crew. Accepting only fills the form. */
function LatestDetailsButton({ onFill }: { onFill(details: MemberDetails): void }): ReactNode {
  const api = useApi();
  const { data: details } = useQuery({
    queryKey: ["latestDetails"],
    queryFn: () => fetchLatestDetails(api),
    gcTime: 0,
  });
  if (!details || !hasDetails(details)) return null;
  return (
    <Button
      variant="outlined"
      icon={historyIcon}
      label="Fill in from my last trip"
      onPress={() => onFill(details)}
    />
  );
}

function MemberForm({
  member,
  view: { trip, actor },
}: {
  member: Member;
  view: TripView;
}): ReactNode {
  const { submit } = useSync();
  const [initialValues] = useState<MemberFormValues>(member);
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    resolver: zodResolver(memberFormSchema),
    defaultValues: initialValues,
  });
  const { id: memberId, tripId } = member;
  const isSelf = memberId === actor.memberId;
  const isHost = member.hostId === actor.memberId;

  function fillEmptyFields(details: MemberDetails): void {
    for (const field of MEMBER_DETAIL_FIELDS.filter(name => getValues(name) === "")) {
      setValue(field, details[field], { shouldDirty: true });
    }
  }

  async function saveChanges(values: MemberFormValues): Promise<void> {
    const patch = pickChangedFields(initialValues, values);
    setIsSaved(
      Object.keys(patch).length === 0 ||
        (await submit({ type: "member.edit", tripId, memberId, patch })) !== null,
    );
  }

  return (
    <FormScreen
      title={`About ${isSelf ? "me" : member.displayName}`}
      subtitle={trip.name}
      isDirty={formState.isDirty}
      isSaved={isSaved}
      onSave={handleSubmit(saveChanges)}
    >
      {isGuest(member) && (
        <FormTextField
          control={control}
          name="displayName"
          label="Guest's name"
          autoCapitalize="words"
          autoComplete="off"
        />
      )}
      {isHost && (
        <PaysOwnWayField
          control={control}
          name="paysOwnWay"
          hint="Otherwise you settle their share. This covers earlier costs too."
        />
      )}
      {(isSelf || isHost) && (
        <>
          <Banner
            icon={eyeIcon}
            tint="blue"
            message="All optional. Everyone on this trip sees them, and leaving erases them."
          />
          {isSelf && !hasDetails(initialValues) && <LatestDetailsButton onFill={fillEmptyFields} />}
          {MEMBER_DETAIL_FIELDS.map(field => (
            <FormTextField
              key={field}
              control={control}
              name={field}
              label={DETAIL_DISPLAYS[field].label}
              hint={DETAIL_DISPLAYS[field].hint}
              inputMode={field === "phone" ? "tel" : "text"}
              autoComplete={field === "phone" && isSelf ? "tel" : "off"}
              autoCorrect={field === "foodNeeds"}
            />
          ))}
        </>
      )}
    </FormScreen>
  );
}

export function EditMemberScreen({ route }: ScreenProps<"EditMember">): ReactNode {
  return (
    <MemberGate {...route.params}>
      {(member, view) =>
        canActFor(view.actor, member.id) ? (
          <MemberForm key={member.id} member={member} view={view} />
        ) : (
          <MemberFrame title={`About ${member.displayName}`} view={view}>
            <EmptyState
              title="You can't edit this"
              message="Each person edits their own details, and a host their guests'."
            />
          </MemberFrame>
        )
      }
    </MemberGate>
  );
}
