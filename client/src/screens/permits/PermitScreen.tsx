import shareIcon from "@iconify-icons/mdi/share-variant-outline";
import { findProviderPermitId } from "@trailmuster/contract/permitId";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { SyncBanner } from "@/components/SyncBanner";
import type { ScreenProps } from "@/core/routes";
import { useApi } from "@/hooks/useApi";
import { useSavedPermits } from "@/hooks/useSavedPermits";
import { useShareText } from "@/hooks/useShareText";
import { useSync } from "@/hooks/useSync";
import { fetchPermit } from "@/services/permits";
import { isRefusal } from "@/services/transport";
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
