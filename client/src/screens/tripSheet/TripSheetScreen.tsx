import copyIcon from "@iconify-icons/mdi/content-copy";
import shareIcon from "@iconify-icons/mdi/share-variant-outline";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Switch } from "@/components/controls/Switch";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import { Card } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Section } from "@/components/layout/Section";
import { TripGate } from "@/components/layout/TripGate";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import type { ScreenProps } from "@/core/routes";
import { sizes, spacing } from "@/core/theme";
import { useCopyText } from "@/hooks/useCopyText";
import { useShareText } from "@/hooks/useShareText";
import { createStyles } from "@/hooks/useTheme";
import type { TripView } from "@/sync/views";
import { buildTripSheet, formatTripSheet } from "./tripSheet";

const TITLE = "Trip sheet";
const COPY_CONFIRMATION = "Trip sheet copied";

function ShareBar({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const copyText = useCopyText();
  const shareText = useShareText();
  return (
    <View style={styles.bar}>
      <View style={styles.actions}>
        <Button
          variant="outlined"
          icon={copyIcon}
          label="Copy"
          onPress={() => copyText(text, COPY_CONFIRMATION)}
          style={styles.action}
        />
        <Button
          icon={shareIcon}
          label="Share"
          onPress={() => shareText(text, COPY_CONFIRMATION)}
          style={styles.action}
        />
      </View>
    </View>
  );
}

function TripSheetPreview({ view }: { view: TripView }): ReactNode {
  const styles = useStyles();
  const [includeGear, setIncludeGear] = useState(false);
  const sheet = buildTripSheet(view, { includeGear });
  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={view.trip.name} />
      <SyncBanner tripId={view.trip.id} />
      <ScrollContent>
        <Text variant="small" color="quiet">
          Leave the plan with someone at home. It's plain text, so they don't need the app.
        </Text>
        <Card>
          <ListRow
            title="Include who brings what"
            subtitle={view.gear.length === 0 ? "The gear list is empty." : undefined}
            control={
              <Switch
                label="Include who brings what"
                checked={includeGear}
                onChange={setIncludeGear}
              />
            }
          />
        </Card>
        <Section title="Preview">
          <Card padded style={styles.sheet}>
            <Text variant="title">{sheet.title}</Text>
            {sheet.sections.map(({ heading, lines }) => (
              <View key={heading} style={styles.section}>
                <Text
                  role="heading"
                  aria-level={3}
                  variant="caption"
                  weight="semibold"
                  color="quiet"
                >
                  {heading}
                </Text>
                <Text selectable>{lines.join("\n")}</Text>
              </View>
            ))}
          </Card>
        </Section>
      </ScrollContent>
      <ShareBar text={formatTripSheet(sheet)} />
    </Screen>
  );
}

export function TripSheetScreen({ route }: ScreenProps<"TripSheet">): ReactNode {
  return (
    <TripGate tripId={route.params.tripId} title={TITLE}>
      {view => <TripSheetPreview view={view} />}
    </TripGate>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: { gap: spacing.lg },
  section: { gap: spacing.xs },
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  actions: {
    width: "100%",
    maxWidth: sizes.contentWidth,
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: { flexGrow: 1 },
}));
