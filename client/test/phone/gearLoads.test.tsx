import { fireEvent, render, screen } from "@testing-library/react-native";
import { GearLoads } from "@/screens/gear/GearLoads";
import { buildMember } from "../unit/support/crewRecords";

jest.mock("@/components/images/Avatar", () => ({ Avatar: () => null }));

/** The user is "Rafter 2", who carries the only item. */
function renderLoads(memberCount: number) {
  const crew = Array.from({ length: memberCount }, (_, index) => buildMember(`Rafter ${index}`));
  const scope = { crew, actor: { memberId: "Rafter 2" }, unitSystem: "metric", getName: String };
  const gear = [{ assigneeId: "Rafter 2", quantity: 1, weightGrams: 3000, everyoneBrings: false }];
  render(<GearLoads scope={scope} gear={gear} layout="list" />);
}

test("a crew of 6 shows every load", () => {
  renderLoads(6);

  expect(screen.getAllByLabelText(/carries/)).toHaveLength(6);
});

test("a crew of 14 starts with only the user's load", () => {
  renderLoads(14);

  expect(screen.getByLabelText(/carries/)).toHaveAccessibleName("Rafter 2 carries 3 kg");
});

test("Show all adds the loads of the other members", () => {
  renderLoads(14);

  fireEvent.press(screen.getByText("Show all"));

  expect(screen.getAllByLabelText(/carries/)).toHaveLength(14);
});
