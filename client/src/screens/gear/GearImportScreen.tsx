import { StackActions, useNavigation } from "@react-navigation/native";
import type { GearFields } from "@trailmuster/contract/gear";
import { type ReactNode, useEffect, useState } from "react";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { UnsavedChangesGuard } from "@/components/forms/UnsavedChangesGuard";
import { Screen } from "@/components/layout/Screen";
import { HeaderButton, ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TripGate } from "@/components/layout/TripGate";
import type { RootStackParams, ScreenProps } from "@/core/routes";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import type { TripView } from "@/sync/views";
import type { GearList } from "./importing/bringers";
import { ChosenListPreview } from "./importing/ChosenListPreview";
import { FileSource } from "./importing/FileSource";
import { type ChosenList, IMPORT_SOURCES } from "./importing/importSources";
import { StarterSource } from "./importing/StarterSource";
import { TripSource } from "./importing/TripSource";
import { useAddGearList } from "./importing/useAddGearList";

const TITLE = "Add a list";

interface GearImportProps {
  view: TripView;
  initialSource: RootStackParams["GearImport"]["source"];
}

function GearImport({
  view: { trip, gear },
  initialSource = "starter",
}: GearImportProps): ReactNode {
  const navigation = useNavigation();
  const addGearList = useAddGearList(trip.id);
  const [source, setSource] = useState(initialSource);
  const [pastedText, setPastedText] = useState("");
  const [list, setList] = useState<ChosenList>();
  // Keeps the preview from marking its own items as duplicates while the screen closes.
  const [gearBeforeAdding, setGearBeforeAdding] = useState<GearFields[]>();
  const [isAdded, setIsAdded] = useState(false);
  const closePreview = (): void => setList(undefined);
  useHardwareBack(list !== undefined, closePreview);

  useEffect(() => {
    if (!isAdded) return;
    navigation.dispatch(StackActions.popTo("Trip", { tripId: trip.id, screen: "Gear" }));
  }, [isAdded, navigation, trip.id]);

  async function addList(gearList: GearList): Promise<void> {
    setGearBeforeAdding(gear);
    if (await addGearList(gearList)) setIsAdded(true);
    else setGearBeforeAdding(undefined);
  }

  return (
    <Screen>
      <UnsavedChangesGuard isDirty={pastedText.trim() !== "" && !isAdded} />
      <ScreenHeader
        onBack={list && closePreview}
        title={list?.title ?? TITLE}
        subtitle={`For ${trip.name}`}
      >
        {list && <HeaderButton label="Change" onPress={closePreview} />}
      </ScreenHeader>
      {list ? (
        <ChosenListPreview
          list={list}
          target={{
            tripId: trip.id,
            gear: gearBeforeAdding ?? gear,
            isAdding: gearBeforeAdding !== undefined,
            addList,
          }}
          onChangeList={closePreview}
        />
      ) : (
        <ScrollContent>
          <SegmentedControl
            label="Source"
            options={IMPORT_SOURCES}
            value={source}
            onChange={setSource}
          />
          {source === "starter" && <StarterSource tripType={trip.type} onChoose={setList} />}
          {source === "trip" && <TripSource targetTripId={trip.id} onChoose={setList} />}
          {source === "file" && (
            <FileSource text={pastedText} onChangeText={setPastedText} onChoose={setList} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

export function GearImportScreen({ route }: ScreenProps<"GearImport">): ReactNode {
  return (
    <TripGate tripId={route.params.tripId} title={TITLE}>
      {view => <GearImport view={view} initialSource={route.params.source} />}
    </TripGate>
  );
}
