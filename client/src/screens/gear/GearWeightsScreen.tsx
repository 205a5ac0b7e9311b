import { zodResolver } from "@hookform/resolvers/zod";
import { formatItemTitle, type GearItem } from "@trailmuster/contract/gear";
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { FlatList, StyleSheet, type TextInput, View } from "react-native";
import * as z from "zod";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { FieldError } from "@/components/forms/FieldError";
import { TextField } from "@/components/forms/TextField";
import { UnsavedChangesGuard } from "@/components/forms/UnsavedChangesGuard";
import { ActionBar } from "@/components/layout/ActionBar";
import { CardSegment } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { TripGate } from "@/components/layout/TripGate";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import type { ScreenProps } from "@/core/routes";
import { centeredColumn, spacing } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import type { TripView } from "@/sync/views";
import { groupByCategory } from "./categories";
import { filterGear } from "./checklistRows";
import {
  createWeightTextSchema,
  DEFAULT_WEIGHT_UNITS,
  toGearFormValues,
  WEIGHT_HINTS,
  WEIGHT_INPUT_PROPS,
} from "./gearForm";
import { formatBringer } from "./itemLabels";
import { useGearScope } from "./useGearScope";

const TITLE = "My weights";

function WeightsForm({ view, onSaved }: { view: TripView; onSaved(): void }): ReactNode {
  const scope = useGearScope(view.trip.id);
  const { actor, ownIds, unitSystem, actions } = scope;
  // A snapshot, so that no row moves or disappears while its weight is being typed.
  const [items] = useState(() =>
    groupByCategory(filterGear(view.gear, "mine", ownIds))
      .flatMap(group => group.items)
      .filter(item => !item.everyoneBrings),
  );
  const initialTexts = items.map(item => toGearFormValues(item, unitSystem).weightGrams);
  const { control, formState, getValues, handleSubmit } = useForm({
    defaultValues: { weights: initialTexts },
    resolver: zodResolver(z.object({ weights: z.array(createWeightTextSchema(unitSystem)) })),
    mode: "onBlur",
  });
  const isRow = !useIsTextLarge();
  // The form's `setFocus` is deferred, so the next digit typed could go to the previous field.
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const [isSaved, setIsSaved] = useState(false);
  const invalidItem = items.find((_item, index) => formState.errors.weights?.[index]);

  useEffect(() => {
    if (isSaved) onSaved();
  }, [isSaved, onSaved]);

  const saveWeights = handleSubmit(async ({ weights }) => {
    const texts = getValues("weights");
    const results = await Promise.all(
      items.map((item, index) =>
        actions.editItem(
          item,
          texts[index] === initialTexts[index] ? {} : { weightGrams: weights[index] },
        ),
      ),
    );
    setIsSaved(results.every(Boolean));
  });

  function renderRow({ item, index }: { item: GearItem; index: number }): ReactElement {
    const isLast = index === items.length - 1;
    return (
      <CardSegment isFirst={index === 0} isLast={isLast} style={[styles.item, isRow && styles.row]}>
        <View style={isRow && styles.texts}>
          <Text weight="medium">{formatItemTitle(item)}</Text>
          <Text variant="caption" color="quiet">
            {joinDetails([
              item.category,
              item.assigneeId !== actor.memberId && formatBringer(item, scope),
            ])}
          </Text>
        </View>
        <Controller
          control={control}
          name={`weights.${index}`}
          render={({ field, fieldState }) => (
            <TextField
              {...WEIGHT_INPUT_PROPS}
              ref={input => {
                inputsRef.current[index] = input;
              }}
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              error={fieldState.error?.message}
              label={`Weight of one: ${item.name}`}
              hideLabel
              placeholder={`${DEFAULT_WEIGHT_UNITS[unitSystem]}${item.quantity > 1 ? " each" : ""}`}
              selectTextOnFocus={field.value !== ""}
              enterKeyHint={isLast ? "done" : "next"}
              submitBehavior="submit"
              // react-native-web does not support `submitBehavior`.
              blurOnSubmit={false}
              onSubmitEditing={() =>
                isLast ? saveWeights() : inputsRef.current[index + 1]?.focus()
              }
              containerStyle={isRow && styles.field}
            />
          )}
        />
      </CardSegment>
    );
  }

  return (
    <Screen>
      <UnsavedChangesGuard isDirty={formState.isDirty && !isSaved} />
      <ScreenHeader title={TITLE} subtitle={view.trip.name} />
      {/* FlashList recycles its rows, which would move the focus and the caret to another item. */}
      <FlatList
        data={items}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          items.length > 0 ? (
            <Text variant="small" color="quiet" style={styles.hint}>
              {`The weight of one piece. ${WEIGHT_HINTS[unitSystem]}.`}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            title="Nothing to weigh yet"
            message="Claim what you'll bring, then enter its weights here."
          />
        }
      />
      {items.length > 0 && (
        <ActionBar>
          <FieldError message={invalidItem && `Check the weight of ${invalidItem.name}.`} />
          <Button label="Save" loading={formState.isSubmitting} onPress={saveWeights} />
        </ActionBar>
      )}
    </Screen>
  );
}

export function GearWeightsScreen({ route, navigation }: ScreenProps<"GearWeights">): ReactNode {
  const { tripId } = route.params;
  const openGear = useCallback(
    () => navigation.popTo("Trip", { tripId, screen: "Gear" }),
    [navigation, tripId],
  );
  return (
    <TripGate key={tripId} tripId={tripId} title={TITLE}>
      {view => <WeightsForm view={view} onSaved={openGear} />}
    </TripGate>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    ...centeredColumn,
    padding: spacing.lg,
  },
  hint: { marginBottom: spacing.md },
  row: { flexDirection: "row" },
  item: { gap: spacing.md, padding: spacing.sm, paddingLeft: spacing.lg },
  texts: { flex: 3, justifyContent: "center" },
  field: { flex: 2 },
});
