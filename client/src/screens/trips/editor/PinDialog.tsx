import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Dialog } from "@/components/dialogs/Dialog";
import { Card } from "@/components/layout/Card";
import { PinMap } from "@/components/map/PinMap";
import { Text } from "@/components/text/Text";
import { type Coordinates, formatCoordinates } from "@/core/coordinates";

interface PinDialogProps {
  initialPin: Coordinates | null;
  onSelect(pin: Coordinates): void;
  onDismiss(): void;
}

export function PinDialog({ initialPin, onSelect, onDismiss }: PinDialogProps): ReactNode {
  const [pin, setPin] = useState(initialPin);
  return (
    <Dialog
      title="Map pin"
      dismissLabel="Cancel"
      onDismiss={onDismiss}
      actions={<Button label="Use this pin" disabled={!pin} onPress={() => pin && onSelect(pin)} />}
    >
      <Text variant="small" color="quiet" aria-live="polite">
        {pin ? formatCoordinates(pin) : "Tap the map to drop a pin."}
      </Text>
      <Card>
        <PinMap pin={pin} height={320} onPress={setPin} />
      </Card>
    </Dialog>
  );
}
