import shareIcon from "@iconify-icons/mdi/share-variant-outline";
import { isRefusal } from "@trailmuster/contract/errors";
import { findProviderPermitId } from "@trailmuster/contract/permitId";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import type { ScreenProps } from "@/core/routes";
import { useApi } from "@/hooks/useApi";
import { useSavedPermits } from "@/hooks/useSavedPermits";
import { useShareText } from "@/hooks/useShareText";
import { useSync } from "@/hooks/useSync";
import { fetchPermit } from "@/services/api/permits";
import { PermitContent } from "./detail/PermitContent";
import { RequestPlaceholder } from "./RequestStatus";
import { usePermitRequest } from "./usePermitRequest";

export function PermitScreen({ navigation, route }: ScreenProps<"Permit">): ReactNode {
  const api = useApi();
  const { savePermit } = useSync();
  const shareText = useShareText();
  // The id may come from a typed or shared URL.
  const permitId = findProviderPermitId(route.params.permitId) ?? route.params.permitId;
  const permit = useSavedPermits().get(permitId);
  const request = usePermitRequest({
    queryKey: ["permit", permitId],
    fetchData: options => fetchPermit(api, permitId, options),
    saveData: detail => savePermit(detail),
  });
  return (
    <Screen>
      <ScreenHeader title="Permit">
        {permit && (
          <IconButton
            icon={shareIcon}
            label="Share"
            onPress={() => shareText(`${permit.name}\n${permit.bookingUrl}`, "Link copied")}
          />
        )}
      </ScreenHeader>
      <SyncBanner />
      {permit ? (
        <PermitContent key={permit.id} permit={permit} detailRequest={request} />
      ) : (
        <ScrollContent>
          {isRefusal(request.refusal) ? (
            <EmptyState
              landscape="canyon"
              title="Permit not found"
              message="The link may be incomplete or out of date."
            >
              <Button
                label="Search permits"
                onPress={() => navigation.popTo("Home", { screen: "Permits" })}
              />
            </EmptyState>
          ) : (
            <RequestPlaceholder request={request} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
