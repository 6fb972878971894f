import { useRecordStore } from "../../hooks/store/useRecordStore.js";
import { LinkedView } from "./overview/LinkedView.jsx";
import { RemovedView } from "./overview/RemovedView.jsx";
import { SignedOutView } from "./overview/SignedOutView.jsx";
import { UnlinkedView } from "./overview/UnlinkedView.jsx";

const VIEW_BY_LINK_STATUS = {
  active: LinkedView,
  proLapsed: LinkedView,
  signedOut: SignedOutView,
  removed: RemovedView,
};

/** The stored link selects the view, so a linked device needs no request to show its household. */
export function HouseholdScreen() {
  const link = useRecordStore((state) => state.householdLink);
  if (!link) return <UnlinkedView />;
  const StatusView = VIEW_BY_LINK_STATUS[link.status];
  return <StatusView link={link} />;
}
