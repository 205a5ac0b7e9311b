import markerIcon from "@iconify-icons/mdi/map-marker-outline";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { TextField } from "@/components/forms/TextField";
import { formatCoordinates } from "@/core/coordinates";
import { spacing } from "@/core/theme";
import { useIsMapAvailable } from "@/hooks/useIsMapAvailable";
import { PinDialog } from "./PinDialog";
import { parsePin } from "./parsePin";
import type { TripFormControl } from "./tripForm";

// Longer than any map link. It bounds the parser's work on each keystroke.
const MAX_PIN_TEXT_LENGTH = 2000;

interface PinFieldProps {
  control: TripFormControl;
  onSubmitEditing?(): void;
}

export function PinField({ control, onSubmitEditing }: PinFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: "pinText" });
  const isMapAvailable = useIsMapAvailable();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const { pin } = parsePin(field.value);
  const interpretation = pin && formatCoordinates(pin);
  const isReformatted = interpretation !== null && interpretation !== field.value;
  return (
    <View style={styles.field}>
      <TextField
        ref={field.ref}
        label="Map pin (optional)"
        placeholder="Latitude, longitude"
        hint={
          isReformatted ? `Pin at ${interpretation}` : "Type or paste coordinates, or a map link."
        }
        error={fieldState.error?.message}
        value={field.value}
        maxLength={MAX_PIN_TEXT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={field.onChange}
        onSubmitEditing={onSubmitEditing}
      />
      {isMapAvailable && (
        <Button
          variant="outlined"
          compact
          icon={markerIcon}
          label="Choose on map"
          onPress={() => setIsMapOpen(true)}
        />
      )}
      {isMapOpen && (
        <PinDialog
          initialPin={pin}
          onSelect={selectedPin => {
            field.onChange(formatCoordinates(selectedPin));
            setIsMapOpen(false);
          }}
          onDismiss={() => setIsMapOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
