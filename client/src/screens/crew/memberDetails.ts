import payIcon from "@iconify-icons/mdi/cash";
import emergencyIcon from "@iconify-icons/mdi/lifebuoy";
import phoneIcon from "@iconify-icons/mdi/phone-outline";
import foodIcon from "@iconify-icons/mdi/silverware-fork-knife";
import type { MemberDetails } from "@trailmuster/contract/members";
import type { IconData } from "@/core/iconData";

export const DETAIL_DISPLAYS: Record<
  keyof MemberDetails,
  { label: string; hint: string; icon: IconData }
> = {
  phone: { label: "Phone", hint: "", icon: phoneIcon },
  foodNeeds: { label: "Food needs", hint: "Allergies or diet, for whoever cooks.", icon: foodIcon },
  emergencyContact: {
    label: "Emergency contact",
    hint: "A name and number of someone at home.",
    icon: emergencyIcon,
  },
  payTo: {
    label: "How to pay",
    hint: "Such as a payment app's username, or “cash”.",
    icon: payIcon,
  },
};
