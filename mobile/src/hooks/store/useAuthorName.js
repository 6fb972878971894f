import { LOCAL_AUTHOR_ID } from "@hopperwise/core";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useRecordStore } from "./useRecordStore.js";

/** Returns who logged `record`, or null outside a household. */
export function useAuthorName({ createdBy }) {
  const { t } = useLocalization();
  const householdLink = useRecordStore((state) => state.householdLink);
  if (!householdLink) return null;

  // Only the owner's data is uploaded, so records from before the household are the owner's.
  const author = householdLink.members.find(({ userId, role }) =>
    createdBy === LOCAL_AUTHOR_ID ? role === "owner" : userId === createdBy,
  );
  if (!author) return t("history.formerMember");
  return author.userId === householdLink.userId ? t("history.you") : author.displayName;
}
