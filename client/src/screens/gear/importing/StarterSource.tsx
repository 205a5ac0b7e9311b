import { TRIP_TYPES, type TripType } from "@trailmuster/contract/trips";
import type { ReactNode } from "react";
import { IconTile } from "@/components/images/IconTile";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";
import { TRIP_TYPE_DETAILS } from "@/core/tripTypes";
import { STARTER_LISTS } from "../starterLists/starterLists";
import type { ChosenList } from "./importSources";

interface StarterSourceProps {
  tripType: TripType;
  onChoose(list: ChosenList): void;
}

function StarterRow({ tripType, onChoose }: StarterSourceProps): ReactNode {
  const { title, summary } = STARTER_LISTS[tripType];
  const { icon, tint } = TRIP_TYPE_DETAILS[tripType];
  return (
    <ListRow
      title={title}
      subtitle={summary}
      leading={<IconTile icon={icon} tint={tint} />}
      onPress={() => onChoose({ source: "starter", title, tripType })}
    />
  );
}

export function StarterSource({ tripType, onChoose }: StarterSourceProps): ReactNode {
  return (
    <>
      <Section title="For this trip">
        <CardList>
          <StarterRow tripType={tripType} onChoose={onChoose} />
        </CardList>
      </Section>
      <Section title="More lists">
        <CardList>
          {TRIP_TYPES.filter(type => type !== tripType).map(type => (
            <StarterRow key={type} tripType={type} onChoose={onChoose} />
          ))}
        </CardList>
      </Section>
    </>
  );
}
