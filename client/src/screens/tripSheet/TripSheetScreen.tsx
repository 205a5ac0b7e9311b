import copyIcon from "@iconify-icons/mdi/content-copy";
import shareIcon from "@iconify-icons/mdi/share-variant-outline";
import { getLocalDate } from "@trailmuster/contract/dates";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Switch } from "@/components/controls/Switch";
import { PendingMark } from "@/components/feedback/PendingMark";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import { Card, CardList } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Section } from "@/components/layout/Section";
import { TripGate } from "@/components/layout/TripGate";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import type { ScreenProps } from "@/core/routes";
import { spacing } from "@/core/theme";
import { useCheckOut } from "@/hooks/useCheckOut";
import { useCopyText } from "@/hooks/useCopyText";
import { useNow } from "@/hooks/useNow";
import { useShareText } from "@/hooks/useShareText";
import { SAFETY_SUBJECT_ID } from "@/sync/kinds/safety";
import type { TripView } from "@/sync/views";
import { CheckOutCard } from "./CheckOutCard";
import { PageLinkSection } from "./PageLinkSection";
import { SafetyRow } from "./SafetyRow";
import { buildTripSheet, formatTripSheet, type SheetOptions } from "./tripSheet";

const TITLE = "Trip sheet";
const COPY_CONFIRMATION = "Trip sheet copied";

function ShareButtons({ text }: { text: string }): ReactNode {
  const copyText = useCopyText();
  const shareText = useShareText();
  return (
    <View style={styles.actions}>
      <Button
        variant="outlined"
        icon={copyIcon}
        label="Copy"
        onPress={() => copyText(text, COPY_CONFIRMATION)}
        style={styles.action}
      />
      <Button
        variant="outlined"
        icon={shareIcon}
        label="Share"
        onPress={() => shareText(text, COPY_CONFIRMATION)}
        style={styles.action}
      />
    </View>
  );
}

function TextSheetSection({ view }: { view: TripView }): ReactNode {
  const [options, setOptions] = useState<SheetOptions>({ includeGear: false, includeNotes: false });
  const sheet = buildTripSheet(view, options);

  function renderOption(name: keyof SheetOptions, label: string, subtitle?: string): ReactNode {
    const onChange = (checked: boolean): void => setOptions({ ...options, [name]: checked });
    const control = <Switch label={label} checked={options[name]} onChange={onChange} />;
    return <ListRow title={label} subtitle={subtitle} control={control} />;
  }

  const gearHint = view.gear.length === 0 ? "The gear list is empty." : undefined;
  return (
    <Section title="Or send it as plain text">
      <ShareButtons text={formatTripSheet(sheet)} />
      <CardList>
        {view.trip.notes !== "" && renderOption("includeNotes", "Include the trip's notes")}
        {renderOption("includeGear", "Include who brings what", gearHint)}
      </CardList>
      <Card padded style={styles.sheet}>
        <Text variant="title">{sheet.title}</Text>
        {sheet.sections.map(({ heading, lines }) => (
          <View key={heading} style={styles.section}>
            <Text role="heading" aria-level={3} variant="caption" weight="semibold" color="quiet">
              {heading}
            </Text>
            <Text selectable>{lines.join("\n")}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

function TripSheetContent({ view }: { view: TripView }): ReactNode {
  const { trip, safety, pendingIds } = view;
  const today = getLocalDate(useNow());
  const { status } = useCheckOut(trip.id).state;
  const hasStarted = trip.startDate <= today;
  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={`For someone at home · ${trip.name}`} />
      <SyncBanner tripId={trip.id} />
      <ScrollContent>
        {(hasStarted || status !== "none") && <CheckOutCard tripId={trip.id} />}
        <Card>
          <SafetyRow trip={trip} safety={safety[0]} screen="Safety">
            {pendingIds.has(SAFETY_SUBJECT_ID) && <PendingMark label="Not on the page yet" />}
          </SafetyRow>
        </Card>
        <PageLinkSection trip={trip} />
        <TextSheetSection view={view} />
      </ScrollContent>
    </Screen>
  );
}

export function TripSheetScreen({ route }: ScreenProps<"TripSheet">): ReactNode {
  return (
    <TripGate tripId={route.params.tripId} title={TITLE}>
      {view => <TripSheetContent view={view} />}
    </TripGate>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: spacing.lg },
  section: { gap: spacing.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  action: { flexGrow: 1 },
});
