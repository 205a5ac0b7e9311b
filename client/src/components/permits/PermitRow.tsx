import type { Permit } from "@trailmuster/contract/permits";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii } from "@/core/theme";
import { Photo } from "../images/Photo";
import { ListRow } from "../lists/ListRow";
import { LotteryBadge } from "./LotteryBadge";

const NON_BREAKING_SEPARATOR = "\u00a0·\u00a0";

interface PermitRowProps extends PropsWithChildren {
  permit: Permit;
  /** An interactive element beside the row, such as a switch. */
  control?: ReactNode;
  /** For a list whose heading gives the age of its lottery dates. */
  hideAge?: boolean;
  /** Replaces the badge of the permit's current lottery. */
  badge?: ReactNode;
  onPress?(): void;
}

/** `children` appear under the lottery badge. */
export function PermitRow({
  permit,
  control,
  hideAge,
  badge,
  onPress,
  children,
}: PermitRowProps): ReactNode {
  return (
    <ListRow
      title={permit.name}
      subtitle={[permit.facilityName, permit.state].filter(Boolean).join(NON_BREAKING_SEPARATOR)}
      leading={
        <View style={styles.thumbnail}>
          <Photo url={permit.photoUrls[0]} />
        </View>
      }
      trailing={null}
      control={control}
      onPress={onPress}
    >
      <View style={styles.badge}>
        {badge ?? (
          <LotteryBadge
            windows={permit.windows}
            fetchedAt={hideAge ? null : permit.windowsFetchedAt}
          />
        )}
      </View>
      {children}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 60, height: 60, overflow: "hidden", borderRadius: radii.control },
  badge: { marginTop: 2 },
});
